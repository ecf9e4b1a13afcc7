function decodeQrCode(source, width, height) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(source, 0, 0);
  return window.jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

export async function readQrCodeFromFile(file) {
  const image = await createImageBitmap(file);
  return decodeQrCode(image, image.width, image.height);
}

export async function readQrCodeFromCamera(video) {
  video.srcObject = await navigator.mediaDevices.getUserMedia({ video: true });
  video.hidden = false;
  await video.play();

  let payload;
  while (!payload) {
    await new Promise(requestAnimationFrame);
    payload = decodeQrCode(video, video.videoWidth, video.videoHeight);
  }

  for (const track of video.srcObject.getTracks()) track.stop();
  video.hidden = true;
  return payload;
}
