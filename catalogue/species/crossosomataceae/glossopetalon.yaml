species:
  - id: 208
    latin: Glossopetalon spinescens
    name: Spiny greasebush
    other_names: [Nevada greasebush]
    synonyms: [Forsellesia spinescens, Forsellesia nevadensis, Glossopetalon nevadense]
    states: AZ CA CO ID MT NM NV OK OR TX UT WA WY
    frequency: occasional
    plant: {habit: shrub, form: mound, height_ft: [1, 6], spread: 1.3, thorns: sometimes}
    leaf: {type: simple, arrangement: alternate, persistence: [deciduous, evergreen], length_in: [0.25, 0.7], outline: [oblanceolate, elliptic], ratio: 3.2, margin: entire, tip: [acute, round], base: wedge, veins: faint, stalk: 0.08, color: gray-green, underside: [green, pale]}
    flower: {color: white, type: star, size_in: 0.45, cluster: axil, petals: 5}
    fruit: {type: follicles, color: [tan, green], size_in: 0.18, ratio: 1.4, cluster: axil, details: ribbed}
    bark: {color: gray, twig: green}
    account:
      look_for: A tangled, green-twigged little bush on limestone, with tiny leaves and wispy white petals in spring.
      description: An easily overlooked shrub that roots in cracks of bare rock and is often nibbled into a tight cushion by deer and bighorn sheep. It drops its leaves in dry weather and passes much of the year as a mass of sharp twigs.
      size: Usually 1 to 3 ft tall, seldom 6 ft.
      leaves: Alternate, grayish green and untoothed, ¼ to ⅔ in long, broadest above the middle. Some varieties hold them most of the year.
      flowers: Nearly ½ in across, with five narrow, ribbonlike petals that soon fall, scattered along the twigs from March to June.
      fruit: One or two leathery, finely ribbed pods under ¼ in long, each opening down one side.
      bark: Gray and a little shreddy on the oldest wood.
      twigs: Slender and grooved, green aging to yellowish, most of them tapering to a weak spine.
      habitat: Cliffs, ledges and stony slopes in desert scrub and pinyon-juniper country.
    similar:
      Coleogyne ramosissima: Has opposite gray twigs and leaves, and yellow flowers.
      Prunus fasciculata: Its leaves grow in bundles on gray twigs, and its fruit is fuzzy.
      Lycium andersonii: Has fleshy leaves, tubular flowers and red berries.
