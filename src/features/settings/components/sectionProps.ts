import type { Profile, ProfileChanges } from '../../profile';

export type SettingsSheet =
  | 'persona'
  | 'breed'
  | 'season'
  | 'units'
  | 'noticeHour'
  | 'exportWalk'
  | 'deleteData'
  | 'credits';

export interface SheetProps {
  openSheet: SettingsSheet | null;
  onOpenSheetChange: (sheet: SettingsSheet | null) => void;
}

export interface ProfileSectionProps extends SheetProps {
  profile: Profile;
  onProfileChange: (changes: ProfileChanges) => void;
}

/** The props that tie a sheet to the screen's one open sheet. */
export function getSheetProps(
  { openSheet, onOpenSheetChange }: SheetProps,
  sheet: SettingsSheet,
) {
  return {
    isVisible: openSheet === sheet,
    onClose: () => onOpenSheetChange(null),
  };
}
