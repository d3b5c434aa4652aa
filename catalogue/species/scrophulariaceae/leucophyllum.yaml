species:
  - id: 954
    latin: Leucophyllum frutescens
    name: Cenizo
    other_names: [Texas sage, Texas ranger, Purple sage, Texas barometer bush, Texas silverleaf]
    synonyms: [Leucophyllum texanum]
    states: TX
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [3, 8], spread: 1.05, density: dense}
    leaf: {type: simple, arrangement: [alternate, opposite, whorled], persistence: evergreen, length_in: [0.5, 1.25], outline: [obovate, elliptic], ratio: 1.9, margin: entire, tip: round, base: wedge, veins: faint, stalk: 0.05, color: silver, underside: white-felt}
    flower: {color: [lavender, purple, pink, magenta], type: lipped, size_in: 1, cluster: axil, petals: 5}
    fruit: {type: capsule, color: [brown, tan], size_in: 0.18, ratio: 1.4, cluster: axil, parts: 2, details: calyx}
    bark: {color: gray, twig: white}
    account:
      look_for: A soft, ash-gray bush that suddenly covers itself in pinkish purple bells a few days after rain.
      description: Whole ridges in South Texas are silver with this shrub, and all the plants on them bloom together. It is not a true sage and has none of the scent. Clipped forms line streets throughout the Southwest.
      size: From 3 to 8 ft tall and about as broad.
      leaves: Mostly alternate, though crowded and sometimes paired, ½ to 1¼ in long, rounded at the tip and felted on both sides.
      flowers: About 1 in long, with five lobes and a hairy, spotted throat, in brief flushes from spring to fall.
      fruit: A capsule under ¼ in long, with many minute wrinkled seeds.
      bark: Gray, becoming rough on old stems.
      twigs: Thornless and white with dense wool.
      habitat: Caliche ridges, limestone hills and brushland from the lower Rio Grande to Big Bend.
    similar:
      Atriplex canescens: Has narrower, scurfy leaves, no showy flowers and four-winged fruit.
      Krascheninnikovia lanata: A lower shrub with narrow, rolled leaves and cottony seed spikes.
