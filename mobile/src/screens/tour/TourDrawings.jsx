import { Circle, G, Path, Rect } from 'react-native-svg';

// Each drawing fills a view box of 320 by 270.

function ChalkLine({ colors, y, path = `M18 ${y}H302` }) {
  return (
    <G>
      <Path d={path} stroke={colors.accentText} strokeWidth={3.5} />
      <Circle cx={11} cy={y} r={6} stroke={colors.foreground} strokeWidth={3} />
      <Circle cx={309} cy={y} r={6} stroke={colors.foreground} strokeWidth={3} />
    </G>
  );
}

export function ProjectDrawing({ colors }) {
  return (
    <G>
      <Path d="M97 230A120 120 0 1 1 223 230Z" fill={colors.highlight} />
      <G stroke={colors.muted} strokeWidth={2}>
        <Path d="M70 230V52L79 22L88 52V230M70 230L88 208L70 186L88 164L70 142L88 120L70 98L88 76" />
        <Path d="M30 52H262L250 64H30ZM79 22L36 52M79 22L206 52M206 64V88M186 104L206 88L226 104" />
        <Rect x={34} y={64} width={22} height={18} rx={2} fill={colors.card} />
        <Path d="M88 64H104L108 76V86H88Z" fill={colors.card} />
      </G>
      <Rect x={170} y={104} width={72} height={9} rx={2} fill={colors.accent} />
      <G stroke={colors.foreground}>
        <Path d="M126 230V156H272V230" fill={colors.card} />
        <Path d="M120 156H278M120 192H278M132 156V130M176 156V130M222 156V138M266 156V144M186 230V204H212V230" />
      </G>
      <Path
        d="M141 167h26v14h-26zM186 167h26v14h-26zM231 167h26v14h-26zM141 204h26v14h-26zM231 204h26v14h-26z"
        stroke={colors.outline}
        strokeWidth={2}
      />
      <ChalkLine colors={colors} y={230} />
    </G>
  );
}

export function RecordDrawing({ colors }) {
  return (
    <G>
      <Circle cx={160} cy={128} r={120} fill={colors.highlight} />
      <Circle cx={160} cy={128} r={94} stroke={colors.accentText} strokeWidth={1.5} opacity={0.2} />
      <Circle cx={160} cy={128} r={70} stroke={colors.accentText} strokeWidth={1.5} opacity={0.4} />
      <ChalkLine
        colors={colors}
        y={128}
        path="M18 128H42L51 112L63 154L77 88L90 150L99 128H221L230 102L243 170L257 96L269 142L277 128H302"
      />
      <Circle cx={160} cy={128} r={48} fill={colors.accent} />
      <G stroke={colors.onAccent} strokeWidth={4}>
        <Rect x={151} y={102} width={18} height={32} rx={9} />
        <Path d="M142 124A18 18 0 0 0 178 124M160 143V154" />
      </G>
    </G>
  );
}

export function ReviewDrawing({ colors }) {
  return (
    <G>
      <Circle cx={160} cy={128} r={120} fill={colors.highlight} />
      <ChalkLine colors={colors} y={128} />
      <G fill={colors.card} stroke={colors.outline} strokeWidth={2}>
        <Rect x={62} y={32} width={196} height={52} rx={14} />
        <Rect x={62} y={172} width={196} height={52} rx={14} />
        <Rect
          x={42}
          y={94}
          width={236}
          height={68}
          rx={16}
          stroke={colors.accentText}
          strokeWidth={2.5}
        />
      </G>
      <Rect x={76} y={46} width={24} height={24} rx={7} stroke={colors.success} />
      <Path d="M82 58L87 63L95 53" stroke={colors.success} />
      <Rect x={76} y={186} width={24} height={24} rx={7} stroke={colors.muted} />
      <Circle cx={76} cy={128} r={19} fill={colors.accent} />
      <Path d="M71 120L84 128L71 136Z" fill={colors.onAccent} stroke={colors.onAccent} />
      <Path d="M114 51H228M110 116H236M114 191H212" stroke={colors.foreground} strokeWidth={5} />
      <Path d="M114 66H180M114 206H156" stroke={colors.outline} strokeWidth={5} />
      <Path d="M168 206H198" stroke={colors.warning} strokeWidth={5} />
      <Path
        d="M247 107V125M109 138v4M117 134v12M125 136v8M133 131v18M141 135v10M149 138v4M157 133v14M165 136v8M173 132v16M181 137v6M189 135v10M197 139v2"
        stroke={colors.accentText}
        strokeWidth={3}
      />
    </G>
  );
}

export function ExportDrawing({ colors }) {
  return (
    <G>
      <Path d="M97 230A120 120 0 1 1 223 230Z" fill={colors.highlight} />
      <Rect
        x={62}
        y={52}
        width={124}
        height={162}
        rx={10}
        fill={colors.card}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Rect
        x={76}
        y={36}
        width={128}
        height={166}
        rx={10}
        fill={colors.card}
        stroke={colors.foreground}
      />
      <Rect x={92} y={52} width={22} height={22} rx={5} fill={colors.accent} />
      <Path d="M126 58H186M126 70H160" stroke={colors.foreground} strokeWidth={4} />
      <Path d="M92 88H188" stroke={colors.accentText} />
      <Path
        d="M93 103H187M93 114H166M93 128H187V160H93ZM93 144H187M116 128V160"
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Path
        d="M94 186C102 166 110 170 105 182S116 174 121 180S130 184 140 179"
        stroke={colors.foreground}
        strokeWidth={2}
      />
      <Path
        d="M216 172C244 170 232 142 246 124"
        stroke={colors.accentText}
        strokeDasharray="1 8"
        strokeWidth={3}
      />
      <Path d="M298 50L222 84L252 98L268 126Z" fill={colors.accent} stroke={colors.accent} />
      <Path d="M252 98L282 67" stroke={colors.onAccent} />
      <ChalkLine colors={colors} y={230} />
    </G>
  );
}
