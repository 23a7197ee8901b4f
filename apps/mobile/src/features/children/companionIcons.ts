import type { Schemas } from '@dotori/api-types';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Smile from 'lucide-react-native/icons/smile';
import ToyBrick from 'lucide-react-native/icons/toy-brick';

import type { Icon } from '../../components';

export const COMPANION_ICONS: Record<Schemas['CompanionKind'], Icon> = { friend: Smile, pet: PawPrint, toy: ToyBrick };
