import { useEffect, useState } from 'react';

export function useObjectUrl(blob) {
  const [url, setUrl] = useState();
  useEffect(() => {
    if (!blob) return undefined;
    const made = URL.createObjectURL(blob);
    setUrl(made);
    return () => URL.revokeObjectURL(made);
  }, [blob]);
  return url;
}
