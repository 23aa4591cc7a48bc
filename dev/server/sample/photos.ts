import sharp from "sharp";
import { inRotation } from "./chance";

interface Light {
  high: string;
  low: string;
  sun: string;
  far: string;
  near: string;
}

/** A picture 80 wide and 100 tall, in front of the sky. */
type Scene = (light: Light) => string;

const lights: Light[] = [
  { high: "#F2A97E", low: "#FDE7C2", sun: "#FFF6DC", far: "#C9876B", near: "#6E4B45" },
  { high: "#7FB2DD", low: "#E3F1F5", sun: "#FFFBE6", far: "#7FA68F", near: "#3C6654" },
  { high: "#4C4A8C", low: "#F0A394", sun: "#FFE0A8", far: "#6D5A92", near: "#2F2B52" },
  { high: "#171B3D", low: "#46508F", sun: "#F4EDE4", far: "#2D3466", near: "#12152E" },
];

const hills: Scene = ({ sun, far, near }) => `
  <circle cx="54" cy="42" r="9" fill="${sun}"/>
  <path d="M0 58Q18 42 38 56T80 52V100H0Z" fill="${far}" opacity=".6"/>
  <path d="M0 70Q26 54 48 68T80 66V100H0Z" fill="${far}"/>
  <path d="M0 80Q30 72 80 88V100H0ZM11 79L16 58L21 79ZM20 79L24 65L28 79Z" fill="${near}"/>`;

const sea: Scene = ({ sun, far, near }) => `
  <circle cx="28" cy="54" r="12" fill="${sun}"/>
  <path d="M0 60H80V100H0Z" fill="${far}"/>
  <path d="M17 64H39M20 69H36M23 74H33M26 79H30" stroke="${sun}" stroke-linecap="round"/>
  <path d="M48 72H70L66 77H52ZM59 70V46L69 70ZM57 70V53L50 70Z" fill="${near}"/>`;

const rooftops: Scene = ({ sun, far, near }) => `
  <circle cx="20" cy="24" r="6" fill="${sun}"/>
  <path d="M0 56H12V46H24V60H40V44L45 30L50 44V54H66V48H80V100H0Z" fill="${far}"/>
  <path d="M0 72L13 61L26 72V66H33V60H37V66H50V76L65 63L80 76V100H0Z" fill="${near}"/>
  <path d="M10 77h5v7h-5zM32 72h4v6h-4zM41 84h4v6h-4zM62 79h6v7h-6z" fill="#FFD98A"/>`;

const mug: Scene = ({ near }) => `
  <path d="M0 74H80V100H0Z" fill="${near}"/>
  <ellipse cx="40" cy="83" rx="23" ry="4" opacity=".2"/>
  <circle cx="55" cy="65" r="7" fill="none" stroke="#FBF6EE" stroke-width="3.5"/>
  <path d="M22 52H54V74Q54 83 45 83H31Q22 83 22 74Z" fill="#FBF6EE"/>
  <path d="M22 63H54V68H22Z" fill="#B23F33"/>
  <ellipse cx="38" cy="52" rx="15.3" ry="3" fill="#7A4A2E" stroke="#FBF6EE" stroke-width="1.4"/>
  <path d="M33 44Q28 38 33 33T33 22M43 44Q39 39 43 35T43 27" fill="none" stroke="#FFF"
    stroke-width="1.4" stroke-linecap="round" opacity=".6"/>`;

const poppies: Scene = ({ far, near }) => `
  <path d="M0 78Q40 66 80 80V100H0Z" fill="${far}"/>
  <path d="M22 100Q16 76 20 54M42 100Q46 70 41 38M60 100Q58 80 63 62" fill="none" stroke="${near}"/>
  <g fill="#2B2420" stroke="#D9503F" stroke-width="6">
    <circle cx="20" cy="52" r="4.6"/><circle cx="41" cy="36" r="5.4"/><circle cx="63" cy="60" r="4.4"/>
  </g>`;

export const moments: { prompt: string; scenes: [Scene, Scene] }[] = [
  { prompt: "Your view right now", scenes: [hills, rooftops] },
  { prompt: "What’s in your cup?", scenes: [mug, mug] },
  { prompt: "Something that made you stop", scenes: [poppies, sea] },
  { prompt: "The sky where you are", scenes: [sea, rooftops] },
  { prompt: "The best bit of today", scenes: [mug, hills] },
];

export function drawPhoto(scene: Scene, turn: number): Promise<Buffer> {
  const light = inRotation(lights, turn);
  const svg = `<svg width="640" height="800" viewBox="0 0 80 100">
    <linearGradient id="sky" x2="0" y2=".7">
      <stop stop-color="${light.high}"/><stop offset="1" stop-color="${light.low}"/>
    </linearGradient>
    <rect width="80" height="100" fill="url(#sky)"/>${scene(light)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
