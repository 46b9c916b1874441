import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { Sha256 } from '../ports/Sha256';

export const expoSha256: Sha256 = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
