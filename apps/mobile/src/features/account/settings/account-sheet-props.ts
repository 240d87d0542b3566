export interface AccountSheetProps {
  isVisible: boolean;
  onClose: () => void;
}
