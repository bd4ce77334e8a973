import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Crop from 'lucide-react-native/icons/crop';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {SIZES} from '../../utils/theme';
import usePalette from './use_palette';

// One import per icon: the package's index would add 1.9 MB to the bundle.
const GLYPHS = {
  add: Plus,
  addCategory: FolderPlus,
  archive: Archive,
  back: ChevronLeft,
  backUp: Download,
  category: Folder,
  categories: FolderTree,
  check: Check,
  close: X,
  collapse: ChevronDown,
  cover: RectangleHorizontal,
  crop: Crop,
  delete: Trash,
  details: Info,
  eraser: Eraser,
  expand: ChevronUp,
  forward: ChevronRight,
  highlighter: Highlighter,
  image: Image,
  link: Link,
  missingImage: ImageOff,
  more: Ellipsis,
  move: FolderInput,
  open: ExternalLink,
  pen: Pencil,
  redo: Redo2,
  rename: TextCursorInput,
  reset: RotateCcw,
  restore: ArchiveRestore,
  search: Search,
  settings: Settings,
  share: Share,
  sort: ArrowUpDown,
  subtract: Minus,
  undo: Undo2,
  warning: TriangleAlert,
  words: ScanText,
};

// A list's recycled rows would otherwise draw the same icons again.
export default memo(function Icon({name, size = SIZES.icon, tone = 'text'}) {
  const Glyph = GLYPHS[name];
  const color = usePalette()[tone];
  // An outline would look like a tool that draws boxes.
  const fill = name === 'cover' ? color : 'none';
  return <Glyph size={size} color={color} fill={fill} aria-hidden />;
});
