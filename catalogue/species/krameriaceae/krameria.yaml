shared:
  plant: {habit: shrub, form: mound}
  leaf: {arrangement: alternate, persistence: deciduous, margin: entire, tip: [acute, bristle], base: wedge, veins: faint, stalk: 0, color: gray-green}
species:
  - id: 560
    latin: Krameria bicolor
    name: White ratany
    other_names: [White rhatany, Gray's ratany]
    synonyms: [Krameria grayi]
    states: AZ CA NM NV TX UT
    frequency: common
    plant: {height_ft: [0.7, 5], spread: 1.7, thorns: always}
    leaf: {type: [simple, leafless], length_in: [0.2, 0.75], outline: [linear, lance], ratio: 5, underside: [hairy, white-felt]}
    flower: {color: [magenta, purple, red], type: star, size_in: 0.65, petals: 5}
    fruit: {type: bur, also: dry, color: [red-brown, tan, green], size_in: 0.35, ratio: 1, details: [spiny, hairy]}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: A low, smoky gray tangle of spine-tipped twigs, with magenta flowers whose showy parts sweep backward.
      description: Nearly leafless and easy to take for dead, this shrub gets part of its water by tapping the roots of creosote bush and other neighbors. Its fragrant flowers offer oil instead of nectar to the bees that visit them.
      size: Usually 1 to 3 ft tall, rarely 5 ft, and considerably wider.
      leaves: Sparse, alternate and very narrow, about ¼ to ¾ in long, coated in gray hair and shed in drought.
      flowers: About ⅔ in wide, with five bent-back magenta or deep red sepals around much smaller petals, in April and May and again after summer rain.
      fruit: A fuzzy round bur about ⅓ in across. Each reddish spine ends in a ring of barbs like a tiny umbrella.
      bark: Gray and slightly fissured at the base.
      twigs: Rigid, interlacing and densely gray-haired, tapering to points.
      habitat: Rocky slopes and sandy plains of the low deserts, mostly below 4,500 ft.
    similar:
      Krameria erecta: The sepals cup forward, and barbs are scattered along the spines of a flattened, heart-shaped fruit.
  - id: 561
    latin: Krameria erecta
    name: Littleleaf ratany
    other_names: [Range ratany, Pima rhatany]
    synonyms: [Krameria parvifolia, Krameria glandulosa]
    states: AZ CA NM NV TX UT
    frequency: common
    plant: {height_ft: [0.7, 6], spread: 1.8, density: dense, thorns: sometimes}
    leaf: {type: [simple, heath], length_in: [0.15, 0.6], outline: linear, ratio: 8, underside: hairy}
    flower: {color: [magenta, pink, purple], type: star, size_in: 0.55, petals: 5, cluster: axil}
    fruit: {type: bur, also: dry, color: [red-brown, green, purple], size_in: 0.3, ratio: 1.15, details: [spiny, hairy]}
    bark: {color: dark-gray, twig: gray}
    account:
      look_for: A knee-high twiggy shrub with threadlike leaves, orchidlike magenta flowers and heart-shaped burs.
      description: This partial root parasite goes unnoticed until it blooms, when its sweet scent carries several yards. Deer and cattle often hedge it into a tight cushion. It ranges higher into the foothills than white ratany and usually looks leafier and greener.
      size: Mostly 8 in to 2 ft tall, sometimes 3 ft and rarely 6 ft, with a flattish top.
      leaves: Alternate, hairy and seldom over ½ in long, with a minute point. Some plants are dotted with dark, stalked glands.
      flowers: About ½ in across, with five pink-purple sepals that cup forward, mainly in spring but as late as October.
      fruit: A slightly flattened bur under ⅓ in long, its slender spines barbed along their upper length.
      bark: Dark gray and rough on old stems.
      twigs: Short and stiff, silky when young, and often thorny at the tip.
      habitat: Gravelly ridges, desert grassland and dry rocky hills up to about 6,000 ft.
    similar:
      Krameria bicolor: Grayer and spinier, with swept-back sepals and fruit spines barbed only at the very tip.
