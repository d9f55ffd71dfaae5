import AntennaIcon from 'lucide-react-native/icons/antenna';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import SwapIcon from 'lucide-react-native/icons/arrow-left-right';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import BookmarkAddIcon from 'lucide-react-native/icons/bookmark-plus';
import ObstacleIcon from 'lucide-react-native/icons/building';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import BackIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import DragVerticalIcon from 'lucide-react-native/icons/chevrons-up-down';
import AlertIcon from 'lucide-react-native/icons/circle-alert';
import CheckCircleIcon from 'lucide-react-native/icons/circle-check';
import FailCircleIcon from 'lucide-react-native/icons/circle-x';
import DuplicateIcon from 'lucide-react-native/icons/copy';
import CrosshairIcon from 'lucide-react-native/icons/crosshair';
import EraserIcon from 'lucide-react-native/icons/eraser';
import VisibleIcon from 'lucide-react-native/icons/eye';
import HiddenIcon from 'lucide-react-native/icons/eye-off';
import FileIcon from 'lucide-react-native/icons/file';
import ReportIcon from 'lucide-react-native/icons/file-text';
import GlobeIcon from 'lucide-react-native/icons/globe';
import ImportIcon from 'lucide-react-native/icons/import';
import InfoIcon from 'lucide-react-native/icons/info';
import LayersIcon from 'lucide-react-native/icons/layers';
import LinkIcon from 'lucide-react-native/icons/link';
import FlatMapIcon from 'lucide-react-native/icons/map';
import PlaceIcon from 'lucide-react-native/icons/map-pin';
import ProjectIcon from 'lucide-react-native/icons/map-pinned';
import MessageIcon from 'lucide-react-native/icons/message-square-text';
import MountainIcon from 'lucide-react-native/icons/mountain';
import RenameIcon from 'lucide-react-native/icons/pencil';
import AddIcon from 'lucide-react-native/icons/plus';
import RadarIcon from 'lucide-react-native/icons/radar';
import TowerIcon from 'lucide-react-native/icons/radio-tower';
import RotateIcon from 'lucide-react-native/icons/rotate-cw';
import RouteIcon from 'lucide-react-native/icons/route';
import SearchIcon from 'lucide-react-native/icons/search';
import SearchEmptyIcon from 'lucide-react-native/icons/search-x';
import ServerOffIcon from 'lucide-react-native/icons/server-off';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldIcon from 'lucide-react-native/icons/shield-check';
import SlidersIcon from 'lucide-react-native/icons/sliders-horizontal';
import TableIcon from 'lucide-react-native/icons/table';
import DeleteIcon from 'lucide-react-native/icons/trash-2';
import WarningIcon from 'lucide-react-native/icons/triangle-alert';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import UnlinkIcon from 'lucide-react-native/icons/unlink';
import NetworkIcon from 'lucide-react-native/icons/waypoints';
import OfflineIcon from 'lucide-react-native/icons/wifi-off';
import CloseIcon from 'lucide-react-native/icons/x';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';

import type { ColorName } from '../theme/palettes';
import { iconSizes } from '../theme/tokens';
import { usePalette } from '../theme/use-theme';

const GLYPHS = {
  add: AddIcon,
  alert: AlertIcon,
  antenna: AntennaIcon,
  archive: ArchiveIcon,
  arrowLeft: ArrowLeftIcon,
  arrowRight: ArrowRightIcon,
  back: BackIcon,
  bookmark: BookmarkIcon,
  bookmarkAdd: BookmarkAddIcon,
  check: CheckIcon,
  checkCircle: CheckCircleIcon,
  chevronDown: ChevronDownIcon,
  chevronRight: ChevronRightIcon,
  chevronUp: ChevronUpIcon,
  close: CloseIcon,
  crosshair: CrosshairIcon,
  delete: DeleteIcon,
  dragVertical: DragVerticalIcon,
  duplicate: DuplicateIcon,
  eraser: EraserIcon,
  failCircle: FailCircleIcon,
  file: FileIcon,
  flatMap: FlatMapIcon,
  globe: GlobeIcon,
  hidden: HiddenIcon,
  import: ImportIcon,
  info: InfoIcon,
  layers: LayersIcon,
  link: LinkIcon,
  message: MessageIcon,
  mountain: MountainIcon,
  network: NetworkIcon,
  obstacle: ObstacleIcon,
  offline: OfflineIcon,
  place: PlaceIcon,
  project: ProjectIcon,
  radar: RadarIcon,
  rename: RenameIcon,
  report: ReportIcon,
  route: RouteIcon,
  rotate: RotateIcon,
  search: SearchIcon,
  searchEmpty: SearchEmptyIcon,
  serverOff: ServerOffIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  shield: ShieldIcon,
  sliders: SlidersIcon,
  swap: SwapIcon,
  table: TableIcon,
  tower: TowerIcon,
  undo: UndoIcon,
  unlink: UnlinkIcon,
  visible: VisibleIcon,
  warning: WarningIcon,
  zoomIn: ZoomInIcon,
  zoomOut: ZoomOutIcon,
};

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  readonly name: IconName;
  readonly color?: ColorName;
  readonly size?: keyof typeof iconSizes;
}

export function Icon({ name, color = 'text', size = 'medium' }: IconProps) {
  const Glyph = GLYPHS[name];
  return <Glyph color={usePalette()[color]} size={iconSizes[size]} />;
}
