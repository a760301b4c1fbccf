import QuickCrypto from 'react-native-quick-crypto';

import type { Cipher } from '../cipher';
import { createCipher } from '../createCipher';

export const nativeCipher: Cipher = createCipher(QuickCrypto);
