// Adds Google's map to the live page. It stays hidden unless Google's script loads and takes the key.
(() => {
  const frame = document.getElementById('map');
  if (!frame) return;

  /** @returns {{ lat: number, lng: number, accuracyM: number | null }[]} */
  const readFixes = () => {
    const holder = document.getElementById('fixes');
    return JSON.parse((holder && holder.textContent) || '[]');
  };

  const showMap = () => {
    const map = new google.maps.Map(frame, {
      zoom: 17,
      colorScheme: 'DARK',
      streetViewControl: false,
    });
    const trail = new google.maps.Polyline({ map, strokeColor: '#F97316', strokeWeight: 4 });
    const blue = { fillColor: '#2563EB', strokeColor: '#60A5FA' };
    const ring = new google.maps.Circle(Object.assign({ map, strokeWeight: 1 }, blue));
    const dot = { path: google.maps.SymbolPath.CIRCLE, scale: 8, fillOpacity: 1, strokeWeight: 3 };
    const marker = new google.maps.Marker({ map, icon: Object.assign(dot, blue) });

    const draw = () => {
      const fixes = readFixes();
      const newest = fixes[fixes.length - 1];
      frame.hidden = !newest;
      if (!newest) return;
      const position = new google.maps.LatLng(newest.lat, newest.lng);
      // Leave the map where the reader dragged it until there is something new.
      if (!position.equals(marker.getPosition() || null)) map.setCenter(position);
      trail.setPath(fixes.map(fix => ({ lat: fix.lat, lng: fix.lng })));
      ring.setOptions({ center: position, radius: newest.accuracyM || 0 });
      marker.setPosition(position);
    };
    draw();
    document.addEventListener('refreshed', draw);
  };

  Object.assign(window, { showEarshotMap: showMap, gm_authFailure: () => frame.remove() });
  const script = document.createElement('script');
  const key = encodeURIComponent(frame.dataset.key || '');
  script.src = `https://maps.googleapis.com/maps/api/js?key=${key}&loading=async&callback=showEarshotMap&auth_referrer_policy=origin`;
  document.head.appendChild(script);
})();
