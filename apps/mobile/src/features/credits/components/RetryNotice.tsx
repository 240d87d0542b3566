import { Button, Notice } from '@/components';

interface RetryNoticeProps {
  message: string;
  query: { isFetching: boolean; refetch(): Promise<unknown> };
}

export function RetryNotice({ message, query }: RetryNoticeProps) {
  return (
    <Notice
      tone="error"
      message={message}
      actions={
        <Button
          label="Try again"
          variant="outline"
          isCompact
          isBusy={query.isFetching}
          onPress={() => query.refetch()}
        />
      }
    />
  );
}
