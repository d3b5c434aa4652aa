shared:
  plant: {habit: shrub, form: broom}
  leaf: {type: [jointed, leafless], persistence: evergreen}
  flower: {color: [yellow]}
  fruit: {type: conelet, cluster: axil, scales: papery}
  bark: {color: gray}
species:
  - id: 249
    latin: Ephedra aspera
    name: Rough jointfir
    other_names: [Boundary ephedra, Pitamoreal]
    synonyms: [Ephedra nevadensis var. aspera]
    states: AZ CA NM NV TX UT
    frequency: occasional
    plant: {height_ft: [1.5, 5], spread: 1.2}
    leaf: {arrangement: opposite, length_in: [0.04, 0.2], color: yellow-green}
    fruit: {color: [red-brown, tan], size_in: 0.3, ratio: 1.7, count: 2, seed_color: brown}
    bark: {twig: green}
    account:
      look_for: Stiff, jointed green stems that often feel like fine sandpaper, with paired scales and one seed to a cone.
      description: A rigid, seemingly leafless shrub of stony hillsides along the Mexican border. The stems do the work of leaves, and because they yellow as they age, an older plant looks straw-colored with greener tips.
      size: Usually 1½ to 4 ft tall, occasionally 5 ft, and a little wider.
      leaves: Opposite scales about ⅛ in long, joined for at least half their length. The sheath thickens, splits and frays with age.
      flowers: No true flowers. Male plants bear yellowish pollen cones ¼ in long, mostly two to a joint, in March and April.
      fruit: An egg-shaped, nearly stalkless cone about ⅓ in long, its paired red-brown bracts clasping a single brown seed.
      bark: Gray, cracked and fissured on the short woody base.
      twigs: Pale to dark green at first, minutely bumpy along the ridges, and ending in a blunt bud rather than a spine.
      habitat: Dry rocky slopes, ravines and gravel fans in desert scrub, from about 1,500 to 6,000 ft.
    similar:
      Ephedra nevadensis: Stems are smooth and bluish gray, and the stalked cones usually hold two seeds.
      Ephedra trifurca: Scales are in threes, and each twig ends in a sharp point.
  - id: 250
    latin: Ephedra californica
    name: California jointfir
    other_names: [California ephedra, California Mormon tea]
    states: AZ CA
    frequency: occasional
    plant: {height_ft: [1.5, 5], spread: 1.6}
    leaf: {arrangement: whorled, length_in: [0.08, 0.25], color: yellow-green}
    fruit: {color: [tan, yellow-green, orange], size_in: 0.35, ratio: 1.15, count: 3, seed_color: brown}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Yellow-green jointed stems with three dark, thickened scale bases at each joint and no spine at the tip.
      description: A broad, untidy shrub that grows west of the deserts as well as in them, reaching the coast at San Diego. On the dry plains beside the San Joaquin Valley it is often the only shrub, and lizards and kangaroo rats shelter beneath it.
      size: Mostly 1½ to 4 ft tall, sometimes 5 ft, in clumps much wider than high.
      leaves: Scales up to ¼ in long in whorls of three. The tips wear away, leaving brown bases that curl outward.
      flowers: Male plants carry pale orange-yellow pollen cones about ¼ in long, bunched at the joints from February to April.
      fruit: A plump cone about ⅓ in long, with round, papery-edged bracts in threes around one nearly spherical seed.
      bark: Gray-brown and irregularly cracked on old stems.
      twigs: Fairly stout and finely grooved, fading from yellow-green to yellowish brown.
      habitat: Arid grassland, sandy washes, chaparral and creosote bush scrub, below about 4,000 ft.
    similar:
      Ephedra trifurca: Twigs are spine-tipped, and the longer scales persist as gray shreds.
      Ephedra nevadensis: Stems are gray-green, with two scales at a joint.
  - id: 251
    latin: Ephedra nevadensis
    name: Nevada jointfir
    other_names: [Nevada ephedra, Nevada Mormon tea, Gray ephedra]
    states: AZ CA NV OR UT
    frequency: common
    plant: {height_ft: [1, 5], spread: 1.5, density: sparse}
    leaf: {arrangement: opposite, length_in: [0.08, 0.3], color: gray-green}
    fruit: {color: [tan, yellow-green, brown], size_in: 0.35, ratio: 1.2, count: 2, seed_color: brown, details: stalked}
    bark: {twig: gray}
    account:
      look_for: A tangle of bluish gray, jointed stems that spread at wide angles, with two tiny scales at each joint.
      description: This is the usual jointfir of valley floors and foothills in the Great Basin and Mojave Desert. Its dull color blends with the surrounding scrub, and browsing by deer, bighorn sheep and cattle often leaves it low and stubby.
      size: Commonly 1 to 3 ft tall, at most 5 ft, spreading into loose patches.
      leaves: Paired scales, usually about ⅛ in long, that soon drop and leave a gray collar.
      flowers: In place of flowers, male plants have pale yellow pollen cones up to ⅓ in long, from March to May.
      fruit: A roundish cone about ⅓ in long on a distinct stalk. Two smooth brown seeds usually poke from the bracts.
      bark: Ash gray, splitting lengthwise near the ground.
      twigs: Smooth, pale green under a waxy coating, turning yellowish and then gray.
      habitat: Gravelly flats and slopes with blackbrush, shadscale or Joshua trees, from about 2,000 to 6,000 ft.
    similar:
      Ephedra viridis: Bright green stems stand upright and parallel, with dark brown collars.
      Ephedra torreyana: Scales and cone bracts are in threes, and the cones are thin and translucent.
  - id: 252
    latin: Ephedra torreyana
    name: Torrey's jointfir
    other_names: [Torrey's ephedra, Torrey's Mormon tea]
    states: AZ CO NM NV TX UT
    frequency: common
    plant: {height_ft: [1, 3.5], spread: 1.5}
    leaf: {arrangement: whorled, length_in: [0.08, 0.2], color: blue-green}
    flower: {color: [cream, yellow]}
    fruit: {color: [cream, tan], size_in: 0.5, ratio: 1.4, count: 3}
    bark: {twig: gray}
    account:
      look_for: A low blue-green shrub with jointed stems, short scales in threes and cones like ruffled tissue paper.
      description: A squat, stiffly branched jointfir of the Colorado Plateau and the upper Rio Grande country. After a wet winter, female plants are so loaded with pale cones that from a distance they seem to be in bloom.
      size: Only 1 to 3½ ft tall, and usually broader than that.
      leaves: Three triangular scales at each joint, under ¼ in long and fused for much of their length, graying as they age.
      flowers: Cream to pale yellow pollen cones about ¼ in long sit directly on the joints of male plants in April and May.
      fruit: A stalkless cone about ½ in long, with broad, translucent, wavy-edged bracts around one or two slender, rough seeds.
      bark: Dull gray with shallow, uneven cracks.
      twigs: Waxy and very finely grooved, leaving the stem in wide-angled whorls. The tips are not spiny.
      habitat: Sandy or gravelly desert, shale badlands and gypsum flats, from about 2,000 to 6,500 ft.
    similar:
      Ephedra trifurca: Taller and yellow-green, with sharp twig tips and scales over ¼ in long.
      Ephedra viridis: Stems are bright green and erect, with scales in pairs.
  - id: 253
    latin: Ephedra trifurca
    name: Longleaf jointfir
    other_names: [Longleaf ephedra, Longleaf Mormon tea, Cañatilla]
    states: AZ CA NM TX
    frequency: common
    plant: {height_ft: [2, 16], spread: 1.1, thorns: sometimes}
    leaf: {arrangement: whorled, length_in: [0.2, 0.6], color: yellow-green}
    flower: {color: [yellow, red-brown]}
    fruit: {color: [tan, red-brown], size_in: 0.5, ratio: 1.5, count: 3}
    bark: {twig: green}
    account:
      look_for: Long, straight yellow-green stems that end in a sharp point, with three slender scales at every joint.
      description: The largest jointfir in the country, sometimes raised on a short trunk. It is a familiar roadside plant in southern Arizona and New Mexico, where its base traps blowing sand and builds a hummock.
      size: Usually 2 to 6 ft tall, though old plants on dunes can reach 16 ft.
      leaves: Narrow, pointed scales ¼ to ½ in long in whorls of three. They stay on the stem and weather to whitish shreds.
      flowers: Red-brown pollen cones about ⅓ in long push out yellow pollen sacs from February to April, on male plants only.
      fruit: A cone about ½ in long, made of six to nine tiers of round, translucent bracts with rusty centers. It usually holds one smooth seed.
      bark: Gray and roughly fissured on the trunk.
      twigs: Rigid, with joints up to 4 in apart and a spinelike end bud.
      habitat: Dunes, sandy washes, desert grassland and creosote bush flats, up to about 6,000 ft.
    similar:
      Ephedra torreyana: Knee-high and blue-green, with blunt twigs and shorter scales.
      Canotia holacantha: Its green twigs are alternate and unjointed, and bear woody, pointed capsules.
  - id: 254
    latin: Ephedra viridis
    name: Mormon tea
    other_names: [Green ephedra, Green jointfir, Green Mormon tea]
    states: AZ CA CO NM NV OR UT WY
    frequency: common
    plant: {height_ft: [1.5, 5], spread: 1, density: dense}
    leaf: {arrangement: opposite, length_in: [0.08, 0.2], color: green}
    fruit: {color: [tan, yellow-green, brown], size_in: 0.3, ratio: 1.4, count: 2, seed_color: brown}
    bark: {twig: green}
    account:
      look_for: A bright green broom of upright, parallel, jointed stems, each joint marked by a dark brown collar.
      description: Among gray sagebrush and red rock this shrub stands out as a vivid green in every season. It looks leafless, rather like a woody horsetail, but it bears cones and seeds and is a distant relative of the conifers.
      size: Typically 1½ to 4 ft tall, reaching 5 ft, and about as wide.
      leaves: Opposite scales less than ¼ in long. Their bristly tips fall off, while the swollen bases remain and darken.
      flowers: From April to June male plants turn yellow with pollen cones about ¼ in long, two or more at a joint.
      fruit: An egg-shaped cone about ⅓ in long, stalkless or nearly so, with two dark brown seeds that ripen in summer.
      bark: Gray, becoming cracked and stringy on the oldest stems.
      twigs: Slender, grass green to yellow-green, rising in close bunches at narrow angles.
      habitat: Canyon walls, rocky slopes and mesas in sagebrush and pinyon-juniper country, mostly from 3,000 to 8,000 ft.
    similar:
      Ephedra nevadensis: Stems are bluish gray and spread widely, with gray collars.
      Ephedra torreyana: Stems are blue-green, with three scales at a joint.
