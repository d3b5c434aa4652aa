shared:
  leaf: {type: simple, arrangement: opposite, persistence: evergreen, base: wedge, stalk: 0.15}
  flower: {type: catkin, posture: hanging}
  fruit: {type: berry, cluster: spike, posture: hanging}
species:
  - id: 490
    latin: Garrya elliptica
    name: Coast silktassel
    other_names: [Wavyleaf silktassel]
    states: CA OR
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 25], spread: 1, density: dense}
    leaf: {length_in: [1.5, 4], outline: [elliptic, ovate], ratio: 1.8, margin: [wavy, entire], tip: [round, acute], base: round, color: dark, underside: [white-felt, hairy], details: [glossy, rolled]}
    flower: {color: [cream, gray, yellow-green], size_in: 6}
    fruit: {also: dry, color: [purple, gray, white], size_in: 0.35, details: hairy}
    bark: {type: furrowed, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: Long silvery tassels in midwinter, hanging among paired leathery leaves with strongly rippled edges.
      description: The showiest silktassel, a dense evergreen of foggy hills within a few miles of the Pacific. Out of bloom it resembles a young live oak, but oaks never have paired leaves. Male and female catkins are on separate plants.
      size: Usually 6 to 15 ft tall, occasionally a 25 ft tree.
      leaves: Opposite, oval and 1½ to 4 in long, dark and shiny on top, with a mat of curly gray wool beneath.
      flowers: Gray-green to cream, from December to March. Male catkins are 3 to 8 in long, the female ones shorter and stiffer.
      fruit: Round, about ⅓ in wide and purplish under white wool, in tight chains that dry brittle in summer.
      bark: Gray-brown, finely cracked on old trunks.
      twigs: Squarish and downy, darkening to reddish brown.
      habitat: Sea bluffs, coastal chaparral and openings in evergreen forest.
    similar:
      Garrya fremontii: Leaves are flat, yellowish green and nearly hairless beneath.
      Quercus agrifolia: Leaves are alternate and edged with small spines.
  - id: 491
    latin: Garrya flavescens
    name: Ashy silktassel
    other_names: [Pale silktassel, Yellowleaf silktassel]
    states: AZ CA NM NV UT
    frequency: occasional
    rare: true
    plant: {habit: shrub, form: bushy, height_ft: [4, 12], spread: 1.1}
    leaf: {length_in: [0.75, 4], outline: [elliptic, obovate], ratio: 2, margin: [entire, wavy], tip: [acute, round], color: gray-green, underside: [hairy, white-felt, pale]}
    flower: {color: [gray, cream, yellow-green], size_in: 2}
    fruit: {also: dry, color: [gray, purple, white, blue, black], size_in: 0.32, ratio: 1.2, details: hairy}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: Stiff, paired, ash-gray leaves with silky undersides, and dangling chains of silky fruit.
      description: A dusty-looking evergreen scattered among manzanita and scrub oak in dry interior mountains, including the rims of Zion and the Grand Canyon. It sprouts from a woody crown after fire, and only female plants set fruit.
      size: From 4 to 12 ft tall, with many erect stems.
      leaves: Opposite, ¾ to 4 in long, flat or slightly wavy and tipped with a tiny point. Straight hairs lie pressed against the lower side.
      flowers: Grayish yellow, in soft hanging catkins mostly 1 to 3 in long, from February to April.
      fruit: Egg-shaped and about ⅓ in long, its purple to blue-black skin hidden by pale hairs.
      bark: Gray and smooth, roughening near the ground.
      twigs: Four-angled and coated in ashy down.
      habitat: Chaparral, desert slopes and pinyon-juniper woodland, from about 2,000 to 8,000 ft.
    similar:
      Garrya wrightii: Blooms in summer, and its mature leaves and berries are nearly hairless.
      Garrya fremontii: Leaves are shiny yellow-green, and the berries are smooth.
      Arctostaphylos pungens: Has alternate leaves and polished red bark.
  - id: 492
    latin: Garrya fremontii
    name: Fremont's silktassel
    other_names: [Bearbrush, Mountain silktassel]
    states: CA OR WA
    frequency: occasional
    plant: {habit: shrub, form: upright, height_ft: [3, 15], spread: 1}
    leaf: {length_in: [1, 4.75], outline: [elliptic, oblong, obovate, ovate], ratio: 1.9, margin: entire, tip: [acute, round], stalk: 0.2, color: yellow-green, underside: [green, pale], details: glossy}
    flower: {color: [yellow-green, cream, purple, pink], size_in: 4}
    fruit: {color: [purple, black, blue], size_in: 0.25}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Flat, smooth, yellow-green leaves in crosswise pairs, with hanging tassels or strings of purple berries.
      description: The silktassel of the Sierra Nevada and Cascades, ranging north to the Columbia Gorge. It blends into manzanita brushfields until the paired leaves are noticed. Mule deer browse it in winter, and it resprouts strongly after burning.
      size: An erect, rounded bush 3 to 10 ft tall, rarely 15 ft.
      leaves: Opposite, leathery and 1 to 3 in long, sometimes 4¾ in, glossy above and paler below, with few hairs or none once grown.
      flowers: Yellowish, pinkish or purple-tinged, in clustered catkins 2 to 8 in long, between January and May according to elevation.
      fruit: Round, nearly hairless and ¼ in wide, ripening from buff to blue-black in late summer.
      bark: Grayish brown and tight, never peeling.
      twigs: Green at first, soon reddish purple and smooth.
      habitat: Mountain chaparral, rocky ridges and open pine forest, to about 7,500 ft.
    similar:
      Garrya elliptica: Leaves are wavy-edged and woolly beneath.
      Arctostaphylos patula: Has rounder, alternate leaves and smooth red-brown bark.
  - id: 493
    latin: Garrya ovata
    name: Eggleaf silktassel
    other_names: [Lindheimer's silktassel, Mexican silktassel, Goldman's silktassel]
    synonyms: [Garrya lindheimeri, Garrya goldmanii]
    states: NM TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 16], spread: 0.9}
    leaf: {length_in: [1, 3], outline: [elliptic, ovate, obovate], ratio: 1.8, margin: [entire, wavy], tip: [round, acute], color: dark, underside: [hairy, white-felt]}
    flower: {color: [green, yellow-green], size_in: 1.1}
    fruit: {color: [blue, purple], size_in: 0.3, count: 5, details: bloom}
    bark: {color: gray-brown, twig: gray}
    account:
      look_for: Thick, dark, paired leaves, gray-fuzzy beneath, on an evergreen bush of limestone ledges.
      description: In the Texas Hill Country this is a tall shrub with broad, flat leaves, growing in the shade of junipers. Plants in the mountains west of the Pecos are lower, with smaller, crinkled leaves, and some botanists treat the two as separate species.
      size: Anywhere from 3 to 12 ft tall, rarely a tree of 16 ft.
      leaves: Opposite, leathery and 1 to 3 in long, ending in a small abrupt point. The top loses its curly hairs and grows shiny.
      flowers: Greenish, in catkins from March to May. The male ones nod and are about 1 in long; the female are upright, leafy and up to 3 in.
      fruit: A dark blue berry ⅓ in wide with a whitish film, on female plants in fall.
      bark: Gray-brown, becoming slightly flaky.
      twigs: Somewhat square, with gray fuzz in the first year.
      habitat: Rocky canyons, bluffs and oak-juniper woodland.
    similar:
      Garrya wrightii: Leaves are light green and hairless beneath, with minutely rough edges.
      Quercus fusiformis: Its leathery leaves are alternate, and it bears acorns.
  - id: 494
    latin: Garrya wrightii
    name: Wright's silktassel
    states: AZ NM TX
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [3, 15], spread: 0.95}
    leaf: {length_in: [0.75, 2.5], outline: [elliptic, oblong, ovate], ratio: 2, margin: entire, tip: [acute, bristle], color: light, underside: [green, pale]}
    flower: {color: [green, cream, white, yellow], size_in: 1.6, details: loose}
    fruit: {color: [purple, blue, black], size_in: 0.25, count: 6, details: bloom}
    bark: {color: gray, twig: red-brown}
    account:
      look_for: Stiff, dull, light green leaves held upward in pairs, each with a sharp little tip and a pale rim.
      description: A common but plain member of the evergreen brush on southwestern mountains. It differs from the other silktassels in flowering in summer, and its catkins are short and open instead of long and silky.
      size: Most plants are 3 to 10 ft tall, a few 15 ft.
      leaves: Opposite, flat and ¾ to 2½ in long, almost hairless on both sides, with a thickened edge that feels faintly rough.
      flowers: Small and greenish or yellowish, spaced along branched tassels 1 to 3 in long from May to August.
      fruit: Smooth, purple to blue-black and ¼ in wide, with a waxy coating, lasting into early winter.
      bark: Gray, rough only on the thickest stems.
      twigs: Stout, four-sided and reddish under thin gray hairs.
      habitat: Chaparral, oak woodland and pinyon-juniper slopes from 3,000 to 8,000 ft.
    similar:
      Garrya flavescens: Leaves and fruit are gray with silky hairs, and it flowers in early spring.
      Simmondsia chinensis: A desert shrub with blunt, nearly stalkless leaves and acornlike fruit.
      Arctostaphylos pungens: Leaves are alternate, on smooth mahogany-red branches.
