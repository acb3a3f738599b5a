/** Colours of the drawings on Intro. They imitate the legend and show no plan data. */
export const illustrationColors = {
  residential: '#fffa26',
  mixed: '#e3ba45',
  commercial: '#e00021',
  tourism: '#ff7300',
  park: '#249c22',
  school: '#008fff',
  roof: '#e2e8f0',
  litWall: '#94a3b8',
  shadedWall: '#526279',
  highlightedRoof: '#bff4ff',
  window: '#fde68a',
  paper: '#ffffff',
  ruledLine: '#cbd5e1',
} as const;
