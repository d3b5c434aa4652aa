species:
  - id: 800
    latin: Neviusia alabamensis
    name: Alabama snow-wreath
    other_names: [Snow-wreath]
    states: AL AR GA MO MS TN
    frequency: scarce
    rare: true
    plant: {habit: shrub, form: arching, height_ft: [3, 6], spread: 1.2}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [1.25, 3], outline: ovate, ratio: 1.6, margin: [double, toothed], tip: [acute, taper], base: round, veins: straight, stalk: 0.12, color: green, underside: [green, hairy], autumn: yellow}
    flower: {color: white, type: brush, size_in: 0.9, cluster: umbel, count: 5, details: long-stamens}
    fruit: {type: nutlets, color: [brown, green], size_in: 0.15, count: 3, details: calyx}
    bark: {type: peeling, color: brown, twig: tan, relief: fine}
    account:
      look_for: Fluffy white flowers made only of stamens, strung along thin, arching stems below a limestone bluff.
      description: A rarity known from a few dozen widely scattered places, first found near Tuscaloosa in 1857. It spreads by root suckers and almost never by seed, so a whole colony may be one ancient plant.
      size: About 3 to 6 ft tall, in dense patches of cane-like stems.
      leaves: Alternate, thin, egg-shaped and 1¼ to 3 in long, doubly toothed like a birch's and set in two rows.
      flowers: Nearly 1 in wide and without petals, each tuft sitting on five toothed, leafy green sepals, in March and April.
      fruit: Two to four small, thin-fleshed seeds on the spreading sepals, seldom formed.
      bark: Brown, splitting into fine strips near the base.
      twigs: Wiry, slightly zigzag and minutely downy.
      habitat: Shaded ledges, talus and slopes above streams, on limestone, shale or sandstone.
    similar:
      Physocarpus opulifolius: Leaves are three-lobed, and the flowers have five white petals.
      Ostrya virginiana: Saplings have similar leaves but a single trunk and no showy flowers.
