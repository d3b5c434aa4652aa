species:
  - id: 272
    latin: Bejaria racemosa
    name: Tarflower
    other_names: [Flyweed, Flycatcher]
    synonyms: [Befaria racemosa]
    states: AL FL GA SC
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [3, 8], spread: 0.55, stems: 4, density: sparse}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [0.75, 2], outline: [elliptic, ovate], ratio: 2.1, margin: entire, tip: [acute, round], base: wedge, veins: faint, stalk: 0.04, color: green, underside: [pale, green, hairy]}
    flower: {color: [white, pink], type: star, size_in: 1.8, cluster: raceme, petals: 7, count: 6, posture: erect, details: long-stamens}
    fruit: {type: capsule, color: brown, size_in: 0.28, ratio: 0.85, cluster: raceme, posture: erect, parts: 7}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Sticky white flowers with seven narrow petals, held high over the palmettos on bristly stems.
      description: A gaunt, stiffly upright evergreen, mainly of the Florida peninsula. The buds, sepals and backs of the petals are coated with a resin as tacky as flypaper, and small insects are often found stuck to them.
      size: Generally 3 to 8 ft tall, with few branches.
      leaves: Alternate, nearly stalkless and untoothed, ¾ to 2 in long, dull green, often slightly twisted and smaller toward the top of the stem.
      flowers: Fragrant, white or pink-flushed and up to 2 in across, with long stamens, mostly from May to July.
      fruit: A rounded, gummy, dark brown capsule about ¼ in wide that splits into seven parts.
      bark: Gray-brown and thinly fissured near the ground.
      twigs: Shaggy with long, spreading, rusty or pale hairs.
      habitat: Sandy pine flatwoods and the edges of scrub, resprouting after fires.
    similar:
      Lyonia fruticosa: New growth has rusty scales instead of long hairs, and the flowers are tiny globes.
      Rhododendron viscosum: Its sticky white flowers have a long tube and five lobes.
