species:
  - id: 94
    latin: Borrichia frutescens
    name: Sea oxeye
    other_names: [Sea oxeye daisy, Bushy seaside tansy]
    states: AL FL GA LA MD MS NC SC TX VA
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [1, 4], spread: 1.4}
    leaf: {type: simple, arrangement: opposite, persistence: [evergreen, deciduous], length_in: [1, 4], outline: [oblanceolate, obovate, elliptic], ratio: 3, margin: [entire, toothed], tip: [acute, round, bristle], base: wedge, veins: three, stalk: 0.1, color: gray-green, underside: [white-felt, hairy], scent: faint, details: fleshy}
    flower: {color: yellow, type: daisy, size_in: 1.1, petals: 18, eye: tan}
    fruit: {type: ball, color: [brown, black], size_in: 0.55, posture: erect, details: spiny}
    bark: {color: light-gray, twig: gray}
    account:
      look_for: Knee-high colonies of fleshy, gray, paired leaves and yellow daisies at the edge of a salt marsh.
      description: Sea oxeye spreads by underground stems into a silvery band just above the reach of ordinary tides. It withstands salt spray and storm flooding. In winter, northern plants are reduced to bare stalks topped by dark, prickly seed heads.
      size: Usually 1 to 3 ft tall, sometimes 4 ft, with few branches.
      leaves: Opposite, thick and 1 to 4 in long, widest above the middle and silky on both sides. Some have small teeth near the base.
      flowers: Single heads about 1 in wide, with short rays around a brownish yellow center, from April to October or all year in southern Florida.
      fruit: A hard, burlike head about ½ in across, with angular seeds among spine-tipped scales.
      bark: Nearly smooth and pale gray on the woody lower stems.
      twigs: Stiffly erect and gray-downy.
      habitat: High salt marsh, tidal flats and mangrove margins. It often grows beside saltgrass and black needlerush.
    similar:
      Iva frutescens: Taller, with greener, regularly toothed leaves and no yellow rays.
