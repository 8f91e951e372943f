/** One traffic camera beside a major incident, in the format of each publisher. */

export function renderCaltransCameras(mediaUrl: string): object {
  const cctv = {
    index: '1',
    inService: 'true',
    location: {
      locationName: 'I-110 : (1) Slauson Ave',
      latitude: '33.9902',
      longitude: '-118.2806',
    },
    imageData: { static: { currentImageURL: `${mediaUrl}/freeway-camera.jpg` } },
  };
  return { data: [{ cctv }] };
}

export function renderAustinCameras(mediaUrl: string): object {
  return [
    {
      camera_id: '1',
      location_name: ' LAMAR BLVD / TOOMEY RD',
      screenshot_address: `${mediaUrl}/street-camera.jpg`,
      location: { type: 'Point', coordinates: [-97.7573, 30.2629] },
    },
  ];
}
