export {
  OpenShareRow,
  ShareButton,
  ShareChip,
} from './components/shareControls';
export { ShareNotice } from './components/ShareNotice';
export { UnclosedLinkBanner } from './components/UnclosedLinkBanner';
export { ShareViewerScreen } from './screens/ShareViewerScreen';
export { ShareWalkScreen } from './screens/ShareWalkScreen';
export { endOrphanedShare } from './shareActions';
export { startSharing } from './startSharing';
