species:
  - id: 92
    latin: Bahiopsis parishii
    name: Parish's goldeneye
    other_names: [Desert goldeneye, Shrubby goldeneye]
    synonyms: [Viguiera parishii, Viguiera deltoidea]
    states: AZ CA NV
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [1.5, 4], spread: 1.3}
    leaf: {type: simple, arrangement: [opposite, alternate], persistence: [deciduous, evergreen], length_in: [0.5, 1.5], outline: [triangle, ovate], ratio: 1.3, margin: [toothed, entire], tip: [acute, round], base: flat, veins: three, stalk: 0.2, color: green, underside: hairy}
    flower: {color: yellow, type: daisy, size_in: 1.25, petals: 11, eye: yellow}
    fruit: {type: nutlets, color: [brown, black], size_in: 0.12, cluster: head}
    bark: {color: gray, twig: tan}
    account:
      look_for: A desert bush with small, sandpapery, triangular green leaves and all-yellow daisies on long stalks.
      description: This woody relative of the sunflowers tucks itself among boulders, where runoff gives it a little extra water. It often grows near brittlebush but is greener, twiggier and harsher to the touch. The leaves shrivel during long dry spells.
      size: Usually 1½ to 3 ft tall, up to 4 ft, and rounded.
      leaves: Opposite, or alternate high on the stem, ½ to 1½ in long. They are three-veined, crinkled and usually toothed.
      flowers: Heads about 1¼ in wide with 8 to 15 rays, from February to June and again after summer storms.
      fruit: Dark, flattened seeds about ⅛ in long, tipped with scales instead of down.
      bark: Gray and thin, cracking on the oldest wood.
      twigs: Slender and rough with short, stiff hairs.
      habitat: Rocky slopes, canyons and wash banks below about 5,000 ft.
    similar:
      Encelia farinosa: Leaves are larger, alternate and softly silver-felted.
      Ambrosia deltoidea: Leaves are white beneath, and it bears burs instead of daisies.
