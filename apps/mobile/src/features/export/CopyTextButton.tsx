import { renderReportText, type Report } from '@cytally/domain';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { Button, useToast } from '@/components';

export function CopyTextButton({ report }: { report: Report }) {
  const showToast = useToast();

  async function copyReport() {
    const isCopied = await setStringAsync(renderReportText(report)).catch(() => false);
    if (isCopied) showToast('Report copied as text');
    else showToast('The report could not be copied', 'error');
  }

  return (
    <Button
      label="Copy as text"
      icon={Copy}
      variant="plain"
      isCompact
      maxFontScale={1.2}
      onPress={copyReport}
    />
  );
}
