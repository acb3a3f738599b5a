export function PreviewBlurView() {
  return (
    <div
      data-testid="blur-view"
      style={{ position: 'absolute', inset: 0, backdropFilter: 'blur(7px) brightness(0.85)' }}
    />
  );
}
