/** Each motion maps an angle, from 0 to 2π over one loop, to an SVG transform of the subject. */
export const MOTIONS = {
  bounce: (angle: number): string => {
    const altitude = Math.abs(Math.sin(angle / 2));
    const compression = 0.1 * (1 - altitude) ** 2;
    return `translate(0 ${0.45 - 0.09 * altitude})
      scale(${0.9 + compression} ${0.9 - compression}) translate(0 -0.42)`;
  },
  bow: (angle: number): string =>
    `translate(0 0.45) scale(1 ${0.89 + 0.11 * Math.cos(angle)}) translate(0 -0.45)`,
  pulse: (angle: number): string => `scale(${0.94 + 0.07 * Math.cos(angle)})`,
  shake: (angle: number): string =>
    `translate(${0.025 * Math.sin(3 * angle)} 0) rotate(${3 * Math.sin(2 * angle)})`,
  spin: (angle: number): string => `rotate(${(angle * 180) / Math.PI}) scale(0.95)`,
  sway: (angle: number): string =>
    `translate(0 0.3) rotate(${11 * Math.sin(angle)}) translate(0 -0.3) scale(0.96)`,
};

export type MotionName = keyof typeof MOTIONS;
