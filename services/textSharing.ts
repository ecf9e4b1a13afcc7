import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export interface TextSharing {
  share(text: string): Promise<void>;
  copy(text: string): Promise<void>;
}

export const deviceTextSharing: TextSharing = {
  async share(text) {
    await Share.share({ message: text });
  },
  async copy(text) {
    await setStringAsync(text);
  },
};
