// Keeps the live page current. The server is the only renderer: this fetches the page again and
// swaps the parts that changed.
(() => {
  const REFRESH_MS = 10000;

  /** @param {boolean} isStalled */
  const showConnection = isStalled => {
    const line = document.getElementById('connection');
    const text = isStalled ? 'Not updating. This is the last that was known.' : '';
    if (line && line.textContent !== text) line.textContent = text;
    document.body.className = isStalled ? 'stalled' : '';
  };

  /** @param {Document} fresh */
  const swapParts = fresh => {
    const parts = Array.from(fresh.querySelectorAll('[data-live]'));
    // A captive portal answers 200 too.
    showConnection(parts.length === 0);
    if (parts.length === 0) return;
    Array.from(document.querySelectorAll('[data-live]')).forEach((shown, index) => {
      const part = parts[index];
      if (part && shown.innerHTML !== part.innerHTML) shown.innerHTML = part.innerHTML;
    });
    document.title = fresh.title;
    document.dispatchEvent(new Event('refreshed'));
  };

  // XMLHttpRequest, for its timeout and its HTML parsing on old phones.
  const refresh = () => {
    const request = new XMLHttpRequest();
    request.open('GET', location.pathname);
    request.responseType = 'document';
    request.timeout = REFRESH_MS - 1000;
    request.onloadend = () => {
      if (request.status === 404) location.reload();
      else if (request.status === 200 && request.responseXML) swapParts(request.responseXML);
      else showConnection(true);
    };
    request.send();
  };

  setInterval(refresh, REFRESH_MS);
  document.addEventListener('visibilitychange', () => document.hidden || refresh());
})();
