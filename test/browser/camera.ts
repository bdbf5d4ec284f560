import bwipjs from 'bwip-js';

/** Runs in the page. Replaces the camera with a canvas that shows `window.cameraImage`. */
export function installCanvasCamera() {
  if (!window.isSecureContext) return;
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 240 });
    const stream = canvas.captureStream();
    const [track] = stream.getTracks();
    const timer = setInterval(() => {
      if (track.readyState === 'ended') clearInterval(timer);
      const image = window.cameraImage;
      canvas.width = Math.max(480, image?.width ?? 0);
      canvas.height = Math.max(240, image?.height ?? 0);
      const context = canvas.getContext('2d');
      context.fillStyle = 'white';
      context.fillRect(0, 0, canvas.width, canvas.height);
      if (image)
        context.drawImage(
          image,
          (canvas.width - image.width) >> 1,
          (canvas.height - image.height) >> 1,
        );
    }, 150);
    return stream;
  };
}

export function showImage(page, imageBytes) {
  return page.evaluate(async (base64) => {
    window.cameraImage = await createImageBitmap(
      await (await fetch(`data:;base64,${base64}`)).blob(),
    );
  }, imageBytes.toString('base64'));
}

export async function showBarcode(page, text, format = 'ean13') {
  await showImage(
    page,
    await bwipjs.toBuffer({ bcid: format, text, scale: 3, padding: 10, backgroundcolor: 'FFFFFF' }),
  );
}

export function clearCameraView(page) {
  return page.evaluate(() => delete window.cameraImage);
}
