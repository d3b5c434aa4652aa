species:
  - id: 570
    latin: Trichostema lanatum
    name: Woolly bluecurls
    other_names: [Romero]
    states: CA
    frequency: occasional
    plant: {habit: shrub, form: upright, height_ft: [2, 5], spread: 1.1}
    leaf: {type: [simple, heath], arrangement: [opposite, whorled], persistence: evergreen, length_in: [1.25, 3], outline: linear, ratio: 13, margin: entire, tip: [acute, round], base: wedge, veins: faint, stalk: 0, color: green, underside: [white-felt, hairy], scent: strong, details: [rolled, glossy, clustered]}
    flower: {color: [blue, purple], type: lipped, size_in: 0.7, cluster: spike, posture: erect, details: long-stamens}
    fruit: {type: nutlets, color: brown, size_in: 0.12, cluster: spike, details: [hairy, calyx]}
    bark: {color: brown, type: fibrous, twig: red-brown}
    account:
      look_for: Spikes of violet fuzz and blue flowers with long, arching stamens, above shiny leaves like rosemary's.
      description: Few chaparral shrubs are so striking in bloom. The buds and stalks are wrapped in pink or purple wool, and the curled stamens dab pollen on the heads of hummingbirds. The foliage has a sweet, resinous fragrance.
      size: From 2 to 5 ft tall, becoming leggy with age.
      leaves: Opposite, very narrow and 1¼ to 3 in long, rolled under at the edges and gray-woolly beneath, with smaller leaves bunched at their bases.
      flowers: About ¾ in long, with stamens over 1 in long, in spikes up to 1 ft tall from April to July.
      fruit: Four wrinkled nutlets in a woolly cup.
      bark: Brown, loosening in thin shreds.
      twigs: Straight, slightly four-sided and downy when new.
      habitat: Dry, stony slopes, trail cuts and old burns in the coastal mountains from Monterey County south.
    similar:
      Salvia mellifera: Has broader, wrinkled leaves and pale flowers in separate balls.
      Eriogonum fasciculatum: Leaves are under an inch long and unscented.
