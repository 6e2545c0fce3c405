import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const LONGEST_SIDE = 512;

/** Lets the user pick a picture, and gives it as a PNG data URI of at most 512 px. */
export async function pickLogo(): Promise<string | null> {
  const picked = (await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 })).assets?.[0];
  if (!picked) return null;
  // Measured after decoding: the picker may report no size, or the size before rotation.
  let image = await ImageManipulator.manipulate(picked.uri).renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    // One side only, because resize stretches when given both.
    const side = image.width >= image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
    image = await ImageManipulator.manipulate(picked.uri).resize(side).renderAsync();
  }
  const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  if (!base64) throw new Error('The picture could not be encoded');
  return `data:image/png;base64,${base64}`;
}
