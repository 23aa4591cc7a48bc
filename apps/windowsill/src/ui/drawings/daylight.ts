type Phase = "dawn" | "day" | "dusk" | "night";

type Palette = {
  top: string;
  horizon: string;
  orb: string;
  cloud: string;
  farHill: string;
  nearHill: string;
};

type Daylight = Palette & { night: boolean; orbAt: { x: number; y: number } };

const palettes: Record<"light" | "dark", Record<Phase, Palette>> = {
  light: {
    dawn: {
      top: "#E3D8EE",
      horizon: "#FDD9BC",
      orb: "#F8B877",
      cloud: "#FFF3EC",
      farHill: "#EFC5B4",
      nearHill: "#E2B1A2",
    },
    day: {
      top: "#FBDDB9",
      horizon: "#FEF0D9",
      orb: "#F7C36F",
      cloud: "#FFFAF0",
      farHill: "#F5D6B2",
      nearHill: "#EDC49E",
    },
    dusk: {
      top: "#B7A6D6",
      horizon: "#FBBF98",
      orb: "#FDE3AE",
      cloud: "#F8D6D0",
      farHill: "#D69E9E",
      nearHill: "#B98894",
    },
    night: {
      top: "#2F3363",
      horizon: "#565A98",
      orb: "#F6EDD2",
      cloud: "#F6EDD2",
      farHill: "#41457D",
      nearHill: "#333768",
    },
  },
  dark: {
    dawn: {
      top: "#3F3D6B",
      horizon: "#B47F7C",
      orb: "#F8CB94",
      cloud: "#9A829E",
      farHill: "#6E5570",
      nearHill: "#54445F",
    },
    day: {
      top: "#3A587C",
      horizon: "#7793A6",
      orb: "#F7D68E",
      cloud: "#9DB3C6",
      farHill: "#4C6A7A",
      nearHill: "#3A5563",
    },
    dusk: {
      top: "#3A305C",
      horizon: "#B0675B",
      orb: "#F7B679",
      cloud: "#86607F",
      farHill: "#63405A",
      nearHill: "#49334D",
    },
    night: {
      top: "#272A52",
      horizon: "#3F4377",
      orb: "#F6EDD2",
      cloud: "#F6EDD2",
      farHill: "#303461",
      nearHill: "#272A4F",
    },
  },
};

const SUNRISE = 5;
const MORNING = 8;
const EVENING = 17;
const NIGHTFALL = 20;
const NOON = 12;
const MOON = { x: 212, y: 70 };

function phaseOf(hour: number): Phase {
  if (hour < SUNRISE || hour >= NIGHTFALL) return "night";
  if (hour < MORNING) return "dawn";
  return hour < EVENING ? "day" : "dusk";
}

/** The sun climbs on the left and sinks on the right, stepping over the plant at noon. */
function sunAt(hour: number): Daylight["orbAt"] {
  const fromNoon = Math.abs(hour - NOON) / (NOON - SUNRISE);
  const side = hour < NOON ? -1 : 1;
  return {
    x: 150 + side * (48 + 36 * Math.sin((fromNoon * Math.PI) / 2)),
    y: 54 + 102 * fromNoon ** 1.5,
  };
}

export function daylightAt(hour: number, scheme: keyof typeof palettes): Daylight {
  const phase = phaseOf(hour);
  const night = phase === "night";
  return { ...palettes[scheme][phase], night, orbAt: night ? MOON : sunAt(hour) };
}
