import type { Method } from '../../domain/records';
import { COLORS } from './colors';
import { createEllipsePath } from './geometry';
import { createGrainShapes, createMossShapes } from './particles';
import { createPotShapes } from './pots';
import type { RootBounds } from './roots';
import { fillPath, strokePath, type Shape } from './shapes';

/** What holds a stem cutting, split into the layers behind and in front of the stem and roots. */
export interface Container {
  backShapes: Shape[];
  frontShapes: Shape[];
  rootBounds: RootBounds;
}

interface Glass {
  outline: string;
  rim: string;
  reflection: string;
}

function createGlassContainer(glass: Glass, contents: Shape[], rootBounds: RootBounds): Container {
  return {
    backShapes: [fillPath(glass.outline, COLORS.highlight, 0.32), ...contents],
    frontShapes: [
      strokePath(glass.outline, COLORS.highlight, 2, 0.9),
      strokePath(glass.rim, COLORS.highlight, 4.5),
      strokePath(glass.reflection, COLORS.highlight, 2.6, 0.45),
    ],
    rootBounds,
  };
}

function createWaterJar(): Container {
  const bubblePaths = [
    createEllipsePath({ x: 124, y: 134 }, 2),
    createEllipsePath({ x: 128, y: 142 }, 1.2),
    createEllipsePath({ x: 80, y: 169 }, 1.5),
  ];
  return createGlassContainer(
    {
      outline:
        'M85,100 V106 C71,110 63,120 63,134 V164 Q63,180 79,180 H121 Q137,180 137,164 V134 ' +
        'C137,120 129,110 115,106 V100',
      rim: 'M83,100 H117',
      reflection: 'M70,134 V152 M70,158 V160',
    },
    [
      fillPath(
        'M67,120 H133 Q137,127 137,134 V164 Q137,180 121,180 H79 Q63,180 63,164 V134 Q63,127 67,120 Z',
        COLORS.water,
        0.9,
      ),
      fillPath(createEllipsePath({ x: 100, y: 120 }, 33, 2.8), COLORS.waterSurface),
      fillPath(bubblePaths.join(' '), COLORS.highlight, 0.4),
    ],
    { origin: { x: 100, y: 134 }, halfWidth: 32, depth: 42 },
  );
}

function createMossBowl(): Container {
  return createGlassContainer(
    {
      outline: 'M71,112 C52,132 56,170 82,180 H118 C144,170 148,132 129,112',
      rim: 'M69,111 H131',
      reflection: 'M68,132 Q64,144 68,156',
    },
    [
      fillPath('M64,123 C54,144 60,171 82,180 H118 C140,171 146,144 136,123 Z', COLORS.moss),
      ...createMossShapes(
        {
          centerX: 100,
          top: 122,
          bottom: 174,
          getHalfWidth: progress => 30 + 27 * progress - 37 * progress ** 2,
        },
        COLORS.mossParticles,
      ),
    ],
    { origin: { x: 100, y: 135 }, halfWidth: 32, depth: 40 },
  );
}

function createPerliteCup(): Container {
  return createGlassContainer(
    {
      outline: 'M65,108 L73,175 Q73.6,180 79,180 H121 Q126.4,180 127,175 L135,108',
      rim: 'M63,108 H137',
      reflection: 'M73,120 L76.5,150',
    },
    [
      fillPath(
        'M66.4,120 L73,175 Q73.6,180 79,180 H121 Q126.4,180 127,175 L133.6,120 Z',
        COLORS.perlite,
      ),
      ...createGrainShapes(
        { centerX: 100, top: 120, bottom: 176, getHalfWidth: progress => 30.5 - 6.5 * progress },
        COLORS.perliteParticles,
        { spacing: 5.4, radius: 1.9, jitter: 1.2 },
      ),
    ],
    { origin: { x: 100, y: 134 }, halfWidth: 27, depth: 42 },
  );
}

function createLecaTumbler(): Container {
  const reservoirPath = 'M67,162 H133 V170 Q133,180 123,180 H77 Q67,180 67,170 Z';
  return createGlassContainer(
    {
      outline: 'M67,106 V170 Q67,180 77,180 H123 Q133,180 133,170 V106',
      rim: 'M66,106 H134',
      reflection: 'M73,114 V148',
    },
    [
      fillPath('M67,122 H133 V162 H67 Z', COLORS.leca),
      fillPath(reservoirPath, COLORS.water),
      ...createGrainShapes(
        { centerX: 100, top: 121, bottom: 173.5, getHalfWidth: () => 27 },
        COLORS.lecaParticles,
        { spacing: 10.4, radius: 4.9, jitter: 0.7 },
      ),
      fillPath(reservoirPath, COLORS.waterSurface, 0.25),
    ],
    { origin: { x: 100, y: 134 }, halfWidth: 30, depth: 42 },
  );
}

/** A terracotta pot in cross-section, so that the roots are visible. */
function createSoilPot(): Container {
  return {
    backShapes: [
      ...createPotShapes({ x: 100, y: 181, angle: 0, scale: 1.1 }, COLORS.terracotta),
      fillPath(
        'M67,118 Q100,106 133,118 L125,172 Q124.5,176 120,176 H80 Q75.5,176 75,172 Z',
        COLORS.soil,
      ),
      ...createGrainShapes(
        { centerX: 100, top: 121, bottom: 171, getHalfWidth: progress => 28 - 7 * progress },
        COLORS.soilParticles,
        { spacing: 7.5, radius: 1.3, jitter: 2 },
      ),
    ],
    frontShapes: [],
    rootBounds: { origin: { x: 100, y: 132 }, halfWidth: 27, depth: 41 },
  };
}

/** A moss ball in plastic film, tied around the trunk of the potted parent plant. */
function createAirLayerWrap(): Container {
  const ballPath = 'M95,103 C66,110 66,148 95,155 H105 C134,148 134,110 105,103 Z';
  const filmEndPath = 'M96,103 L90,97 L96,98.5 L100,96.5 L105,98.5 L111,97 L104,103 Z';
  return {
    backShapes: [
      strokePath('M99,173 Q101,160 100,150 M100,104 L100.6,92', COLORS.bark, 6.5),
      fillPath('M74,171 Q100,165 126,171 Z', COLORS.soil),
      fillPath(
        'M70,170 H130 Q132,170 131.5,172 L129,178 Q128,181 124,181 H76 Q72,181 71,178 L68.5,172 Q68,170 70,170 Z',
        COLORS.terracotta,
      ),
      fillPath(ballPath, COLORS.moss),
      ...createMossShapes(
        {
          centerX: 100,
          top: 109,
          bottom: 149,
          getHalfWidth: progress => 8 + 14 * Math.sin(progress * Math.PI) ** 0.7,
        },
        COLORS.mossParticles,
      ),
    ],
    frontShapes: [
      {
        ...strokePath(ballPath, COLORS.highlight, 1.6, 0.85),
        fill: COLORS.highlight,
        fillOpacity: 0.08,
      },
      fillPath(filmEndPath, COLORS.highlight, 0.75),
      strokePath('M87,113 Q78,121 79,133 M121,133 Q120,141 114,146', COLORS.highlight, 2, 0.55),
      strokePath(
        'M93,102 H107 M93,104.5 H107 M107,103 C116,95 121,103 107,103 Q114,105 117,110 ' +
          'M93,153.5 H107 M93,156 H107 M93,155 C83,149 80,158 93,155 Q87,157 84,162',
        COLORS.twine,
        1.9,
      ),
    ],
    rootBounds: { origin: { x: 100, y: 122 }, halfWidth: 24, depth: 29 },
  };
}

export const CONTAINER_FACTORIES: Record<Exclude<Method, 'division'>, () => Container> = {
  water: createWaterJar,
  soil: createSoilPot,
  sphagnum: createMossBowl,
  perlite: createPerliteCup,
  leca: createLecaTumbler,
  air_layer: createAirLayerWrap,
};
