import { useState } from 'react';

export function Banner() {
  const [hidden, setHidden] = useState(false);
  return (
    <aside
      hidden={hidden}
      style={{ padding: 8, background: '#FFF3C4', color: '#000', font: '12px/1.5 sans-serif' }}
    >
      This is the preview. Storage is in memory, so a reload empties it. The camera and the label
      reader always give one sample plate. Dialogs, days, printing, files, the clipboard and links
      use the browser, no PDF is made, and no reminder fires. Load a sample household in{' '}
      <a href="/?sample&lang=en">English</a> or <a href="/?sample&lang=ja">日本語</a>.{' '}
      <button onClick={() => setHidden(true)}>Hide</button>
    </aside>
  );
}
