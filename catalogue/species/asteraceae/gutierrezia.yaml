species:
  - id: 105
    latin: Gutierrezia sarothrae
    name: Broom snakeweed
    other_names: [Snakeweed, Matchweed, Matchbrush]
    synonyms: [Xanthocephalum sarothrae]
    states: AZ CA CO ID KS MN MT ND NE NM NV OK OR SD TX UT WA WY
    frequency: common
    caution:
      animals: The foliage is poisonous, and causes illness and miscarriage in cattle and sheep.
    plant: {habit: shrub, form: broom, height_ft: [0.6, 3], spread: 1.3, density: dense}
    leaf: {type: [simple, heath], arrangement: alternate, persistence: [deciduous, evergreen], length_in: [0.4, 2.5], outline: linear, ratio: 20, margin: entire, tip: acute, base: wedge, veins: faint, stalk: 0, color: yellow-green, underside: green, scent: strong}
    flower: {color: yellow, type: daisy, size_in: 0.22, petals: 5, cluster: flat, eye: yellow}
    fruit: {type: nutlets, color: [tan, brown], size_in: 0.07, cluster: flat}
    bark: {color: brown, twig: green}
    account:
      look_for: A shin-high, yellow-green whisk broom of thin stems, covered in fall by hundreds of tiny yellow heads.
      description: Only the base of this little shrub is woody. The tops die back each winter and stand as brittle, straw-colored tufts. Livestock avoid it, so pastures dotted with its domes have often been grazed hard. Stands boom after wet winters and die off in drought.
      size: Usually 8 in to 2 ft tall, rarely 3 ft, with an evenly rounded top.
      leaves: Alternate, threadlike and about ½ to 2½ in long, dotted with resin that smells of turpentine. The lower ones wither by flowering time.
      flowers: Heads under ¼ in wide, each with 3 to 8 short rays, in flat clusters from July to November.
      fruit: Minute hairy seeds topped by chaffy scales, never by fluff.
      bark: Brown and shreddy on the low crown.
      twigs: Wiry, green and nearly parallel.
      habitat: Dry plains, desert grassland, roadsides and open woodland up to about 9,000 ft.
    similar:
      Chrysothamnus viscidiflorus: Woodier, with twisted leaves, rayless heads and fluffy seeds.
      Ericameria laricifolia: Has short, crowded evergreen needles on woody branches.
