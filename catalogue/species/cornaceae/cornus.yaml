shared:
  leaf: {type: simple, arrangement: opposite, persistence: deciduous, margin: entire, tip: [taper, acute], veins: arcuate}
  flower: {color: [white, cream], type: star, size_in: 0.3, cluster: flat, petals: 4}
  fruit: {type: berry, ratio: 1, cluster: flat}
species:
  - id: 197
    latin: Cornus alternifolia
    name: Alternate-leaf dogwood
    other_names: [Pagoda dogwood, Green osier]
    synonyms: [Swida alternifolia]
    states: AL AR CT DC DE FL GA IA IL IN KY MA MD ME MI MN MO MS NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: occasional
    plant: {habit: [tree, shrub], form: flat-topped, height_ft: [10, 30], spread: 1.15, details: layered}
    leaf: {arrangement: [alternate, whorled], length_in: [2, 5], outline: [ovate, elliptic], ratio: 1.7, base: wedge, stalk: 0.42, color: green, underside: [pale, hairy], autumn: wine, details: clustered}
    fruit: {color: [blue, black], size_in: 0.3, count: 14, posture: erect, stalk_color: red, details: bloom}
    bark: {type: smooth, color: gray-brown, twig: purple}
    account:
      look_for: Flat, shelflike tiers of branches, with curve-veined leaves bunched at the upturned twig tips.
      description: The only native dogwood whose leaves are not in pairs. Each year's side shoots outgrow the tip before them, building the level, scalloped layers that earn it the name pagoda dogwood. It is a short-lived understory tree, and branches killed by a common canker turn a telltale bright orange-yellow.
      size: Usually 10 to 25 ft tall, rarely 30 ft, and at least as wide, with a trunk up to 6 in thick.
      leaves: Alternate, but so crowded that they seem whorled, 2 to 5 in long and smooth-edged, on slender stalks of unequal length. They are whitish beneath and turn maroon or yellow.
      flowers: Small, creamy and four-petaled, in flat clusters 2 to 4 in wide that sit on top of the branches in May and June.
      fruit: Round, blue-black and about ⅓ in wide, on coral-red stalks in July and August. Birds take them quickly.
      bark: Smooth and greenish when young, later gray-brown with shallow cracks.
      twigs: Glossy, dark purple or green, with thin white pith.
      habitat: Cool, moist woods, ravines, stream banks and forest edges.
    similar:
      Cornus florida: Leaves are opposite, the fruit is red, and the bark breaks into small blocks.
      Cornus rugosa: A shrub with opposite, nearly round leaves and pale blue fruit.
  - id: 198
    latin: Cornus amomum
    name: Silky dogwood
    other_names: [Swamp dogwood, Silky cornel]
    synonyms: [Swida amomum]
    states: AL CT DC DE FL GA IA IL IN KY MA MD ME MI MO MS NC NH NJ NY OH PA RI SC TN VA VT WV
    frequency: common
    plant: {habit: shrub, form: arching, height_ft: [5, 15], spread: 1.15, stems: 9}
    leaf: {length_in: [2, 5], outline: [ovate, elliptic], ratio: 1.7, base: round, stalk: 0.16, color: green, underside: [green, hairy, rusty], autumn: wine}
    fruit: {color: [blue, white], size_in: 0.3, count: 16}
    bark: {color: red-brown, twig: purple}
    account:
      look_for: Maroon, silky-tipped twigs with brown pith, and clusters of porcelain-blue berries beside water.
      description: A rounded, many-stemmed shrub whose outer branches bend down and take root. It is widely planted to hold stream banks, since a bare stake pushed into wet soil will grow. It blooms later than most dogwoods and fruits in time for fall migrants.
      size: Usually 5 to 10 ft tall, sometimes 15 ft, and equally broad.
      leaves: Opposite, 2 to 5 in long, broadly egg-shaped with a rounded base and 4 to 6 pairs of curving veins. The green underside has small rusty hairs along the veins.
      flowers: Creamy white, with four narrow petals, in flat clusters about 2 in wide from May to July.
      fruit: Round and about ⅓ in wide, deep blue and often blotched with white, in August and September.
      bark: Reddish purple on young stems, becoming streaked and then wholly gray-brown.
      twigs: Purplish, coated toward the tips with fine, flat hairs. The pith of older twigs is tawny.
      habitat: Stream banks, pond shores, marsh edges and wet meadows.
    similar:
      Cornus sericea: Twigs are brighter red with white pith, and the fruit is white.
      Cornus obliqua: Leaves are narrower, tapered at the base and whitish beneath.
      Cornus foemina: Twigs are hairless, with white pith.
  - id: 199
    latin: Cornus asperifolia
    name: Toughleaf dogwood
    other_names: [Eastern roughleaf dogwood]
    synonyms: [Swida asperifolia, Cornus microcarpa, Cornus foemina subsp. microcarpa]
    states: AL FL GA MS NC SC
    frequency: scarce
    plant: {habit: shrub, form: upright, height_ft: [5, 15], spread: 0.8, stems: 4, density: sparse}
    leaf: {length_in: [1.2, 3.5], outline: [elliptic, ovate], ratio: 2, margin: [entire, wavy], base: round, stalk: 0.08, color: green, underside: [hairy, green], autumn: wine}
    fruit: {color: [blue, white], size_in: 0.22, count: 10}
    bark: {color: gray, twig: red-brown}
    account:
      look_for: Small paired leaves that feel like fine sandpaper, and pale blue fruit, on a slim shrub of limy coastal woods.
      description: The southeastern counterpart of roughleaf dogwood, and long confused with it, so that older books use this Latin name for both. It grows as loose clumps in the shade of hardwoods. Finding it is a good sign that limestone, marl or old shell lies just below the surface.
      size: Usually 5 to 12 ft tall, rarely 15 ft, with a few thin stems.
      leaves: Opposite, very short-stalked and 1¼ to 3½ in long, with arching veins, stiff little hairs above and curled hairs beneath.
      flowers: Small and creamy, in domed clusters 1 to 2 in wide from April to June.
      fruit: About ¼ in wide, blue to bluish white, ripening on maroon stalks in late summer.
      bark: Gray, splitting into small plates on the oldest stems.
      twigs: Green to bronze or maroon, rough with short hairs, and white inside.
      habitat: Moist hammocks, bluffs and low woods on the Coastal Plain.
    similar:
      Cornus foemina: Leaves and twigs are smooth, and it grows in wetter ground.
      Cornus drummondii: Leaves are larger and longer-stalked, and the fruit is pure white.
  - id: 200
    latin: Cornus drummondii
    name: Roughleaf dogwood
    other_names: [Drummond's dogwood]
    synonyms: [Swida drummondii]
    states: AL AR GA IA IL IN KS KY LA MI MO MS NE NY OH OK PA SD TN TX WI
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [6, 25], spread: 1.1}
    leaf: {length_in: [1.5, 5], outline: [ovate, elliptic], ratio: 1.9, base: round, stalk: 0.17, color: green, underside: [hairy, pale], autumn: wine}
    fruit: {color: white, size_in: 0.25, count: 18, stalk_color: red}
    bark: {type: scaly, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: Paired, curve-veined leaves that are scratchy on top and woolly beneath, with white berries on reddish stalks.
      description: The common dogwood where forest gives way to prairie. It spreads by root sprouts into dome-shaped thickets, tallest in the middle, that quickly take over grassland left unburned. Quail and Bell's vireos shelter in them. In southern bottomland it can become a small tree.
      size: Thickets stand 6 to 15 ft tall, and an occasional tree reaches 25 ft.
      leaves: Opposite, 1½ to 5 in long, untoothed and drawn to a slender point, with most side veins starting in the lower half. They turn purplish red.
      flowers: Creamy white four-pointed stars, in flattish clusters 2 to 3 in wide from April in Texas to June in the North.
      fruit: Chalk white, round and ¼ in wide, from August to October.
      bark: Gray-brown, finely cracked and flaky on larger trunks.
      twigs: Red-brown and rough-hairy when young, usually with brownish pith.
      habitat: Prairie draws, fencerows, limestone glades, woodland edges and stream banks.
    similar:
      Cornus racemosa: Leaves are smooth above, and the flower clusters are about as tall as wide.
      Cornus obliqua: Leaves are smooth and narrower, and the fruit is blue.
  - id: 201
    latin: Cornus florida
    name: Flowering dogwood
    other_names: [Eastern dogwood, Dogwood]
    synonyms: [Benthamidia florida]
    states: AL AR CT DC DE FL GA IL IN KS KY LA MA MD ME MI MO MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WV
    frequency: common
    plant: {habit: tree, form: spreading, height_ft: [15, 40], spread: 1.05, details: layered}
    leaf: {length_in: [2.5, 6], outline: [ovate, elliptic], ratio: 1.75, margin: [entire, wavy], base: wedge, stalk: 0.14, color: green, underside: [pale, hairy], autumn: red}
    flower: {color: [white, pink], type: bract, size_in: 3.5, cluster: single, eye: yellow-green, details: bare-twig}
    fruit: {color: red, size_in: 0.5, ratio: 1.6, cluster: head, count: 4, posture: erect, details: crown}
    bark: {type: blocky, color: gray-brown, twig: purple, relief: fine}
    account:
      look_for: Four notched white "petals" in spring, and all year a slim trunk checkered into small square blocks.
      description: The best-loved small tree of eastern woods, with level branches that seem to float in the understory when it blooms. What look like petals are bracts, enlarged bud scales around a knot of tiny true flowers. Since the 1970s a fungus, dogwood anthracnose, has killed many trees in cool, damp forests.
      size: Usually 15 to 30 ft tall and as wide, rarely 40 ft, with a trunk up to 1 ft thick.
      leaves: Opposite, oval and 2½ to 6 in long, with veins that curve to follow the smooth or rippled edge. They turn deep red early in fall.
      flowers: Each blossom is 3 to 4 in across, white or rarely pink around a yellow-green center, opening from March to May just ahead of the leaves.
      fruit: Glossy scarlet ovals about ½ in long, in tight bunches of 2 to 6 from September on.
      bark: Gray-brown to blackish, with a pattern like alligator hide.
      twigs: Green or purple with a waxy film, turning up at the ends and tipped in winter by gray, onion-shaped flower buds.
      habitat: Under oaks, hickories and pines on well-drained slopes, and along field edges.
    similar:
      Cornus alternifolia: Leaves are alternate, the small flowers come in flat clusters, and the fruit is blue-black.
      Viburnum prunifolium: Has similar blocky bark, but finely toothed leaves and blue-black fruit.
  - id: 202
    latin: Cornus foemina
    name: Swamp dogwood
    other_names: [Stiff dogwood, Stiffcornel dogwood]
    synonyms: [Cornus stricta, Swida foemina]
    states: AL AR DE FL GA IL IN KY LA MD MO MS NC NJ OK SC TN TX VA
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [8, 25], spread: 0.75, stems: 4}
    leaf: {length_in: [1.5, 4], outline: [elliptic, lance, ovate], ratio: 2.3, base: wedge, stalk: 0.13, color: dark, underside: green, autumn: wine}
    fruit: {color: [blue, purple], size_in: 0.24, count: 14}
    bark: {type: smooth, color: gray-brown, twig: red}
    account:
      look_for: A stiffly upright southern swamp shrub with smooth paired leaves, green on both sides, and blue fruit.
      description: The usual dogwood of wet ground on the Coastal Plain, and the only one that reaches southern Florida. It grows as a clump of several straight stems or as a small leaning tree beneath cypress, tupelo and red maple. It tolerates both shade and weeks of shallow flooding.
      size: Usually 8 to 15 ft tall, sometimes 25 ft, with stems up to 4 in thick.
      leaves: Opposite, 1½ to 4 in long, narrowly oval, long-pointed and nearly hairless, with 3 or 4 pairs of curved veins. They turn burgundy late in fall.
      flowers: Creamy white with bluish anthers, in flat or gently rounded clusters 1 to 3 in wide from March to June.
      fruit: About ¼ in wide, sky blue to violet blue, in late summer.
      bark: Gray-brown and smooth, becoming shallowly cracked.
      twigs: Hairless, red on the sunny side and green beneath, with white pith.
      habitat: Swamps, floodplain woods, stream margins and wet ditches.
    similar:
      Cornus amomum: Twigs are silky with brown pith, and the leaves are broader.
      Cornus racemosa: Leaves are whitish beneath, and the fruit is white on red stalks.
      Cornus asperifolia: Leaves feel rough on top.
  - id: 203
    latin: Cornus nuttallii
    name: Pacific dogwood
    other_names: [Mountain dogwood, Western flowering dogwood]
    synonyms: [Benthamidia nuttallii]
    states: CA ID OR WA
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [15, 65], spread: 0.6, details: layered}
    leaf: {arrangement: [opposite, whorled], length_in: [2.5, 5], outline: [elliptic, obovate, ovate], ratio: 1.7, margin: [entire, wavy], tip: [acute, taper], base: wedge, stalk: 0.1, color: green, underside: [pale, hairy], autumn: pink}
    flower: {color: [white, cream, pink], type: bract, size_in: 4.5, cluster: single, petals: 6, eye: green}
    fruit: {color: [red, orange], size_in: 0.45, ratio: 1.4, cluster: head, count: 24, posture: erect, details: crown}
    bark: {type: smooth, color: gray, twig: purple}
    account:
      look_for: Large white blossoms, usually with six unnotched "petals," shining under dark western conifers.
      description: A taller relative of the eastern flowering dogwood, famous in spring along the floor of Yosemite Valley. It often blooms again in September, while the first crop of fruit is ripe. Audubon named it for the botanist Thomas Nuttall. An isolated and dwindling population grows in northern Idaho.
      size: Usually 15 to 40 ft tall, reaching 65 ft, with a trunk 1 to 2 ft thick. The crown is rounded in the open and uneven in shade, its level branches sagging in a chain of shallow curves.
      leaves: Opposite, 2½ to 5 in long, with 4 or 5 pairs of arching veins, slightly wavy edges and a paler, finely hairy underside. They often bunch at the twig tips as if whorled, and turn salmon pink to red.
      flowers: A button of tiny greenish flowers framed by 4 to 7 white or sometimes pink-tinged bracts, the whole 4 to 6 in across, from April to June.
      fruit: Orange-red, angular and nearly ½ in long, with 20 or more pressed into one head.
      bark: Thin, gray and smooth, cracking into small rectangular scales only on old trunks.
      twigs: Green, then dark reddish purple. The flower buttons pass the winter uncovered.
      habitat: Stream banks and moist, well-drained conifer forest, below about 6,500 ft.
    similar:
      Cornus sericea: A red-stemmed shrub with flat clusters of small flowers and white fruit.
      Frangula purshiana: Leaves are alternate, with many straight side veins, and the fruit is black.
  - id: 204
    latin: Cornus obliqua
    name: Pale dogwood
    other_names: [Silky dogwood, Narrowleaf dogwood, Blue-fruited dogwood]
    synonyms: [Cornus amomum subsp. obliqua, Cornus purpusii, Swida obliqua]
    states: AR CT DC IA IL IN KS KY MA MD ME MI MN MO ND NE NH NJ NY OH OK PA RI SD TN VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [4, 16], spread: 1.1, stems: 8}
    leaf: {length_in: [1.5, 4.7], outline: [lance, elliptic, ovate], ratio: 2.7, base: wedge, stalk: 0.15, color: green, underside: [pale, hairy], autumn: wine, details: drooping}
    fruit: {color: [blue, white], size_in: 0.3, count: 14}
    bark: {color: gray-brown, twig: purple}
    account:
      look_for: Narrow, drooping dogwood leaves with whitish undersides, on purplish twigs that bear blue fruit.
      description: The midwestern and northern form of silky dogwood, and listed under that name in many guides. It makes loose, open clumps on sunny wet ground and on the gravel bars of Ozark streams. Where the two meet, from New England to the Ohio Valley, in-between plants are frequent.
      size: Usually 4 to 9 ft tall, occasionally 16 ft, with many stems.
      leaves: Opposite, 1½ to 4¾ in long and less than half as wide, untoothed and tapered at both ends. Tiny colorless hairs lie flat on the underside.
      flowers: Dull white and four-petaled, in downy-stalked flat clusters 1½ to 2½ in wide, mostly in June and July.
      fruit: Steel blue, sometimes marbled with white, about ⅓ in wide and tipped with a tiny bristle.
      bark: Dull red on young stems, gray-brown with tan splits on older ones.
      twigs: Slender, gray-silky near the ends, with brown pith.
      habitat: Fens, wet prairies, lake shores and riverbanks, often on limy soil.
    similar:
      Cornus amomum: Leaves are broader, round-based and green beneath, with rusty hairs.
      Cornus sericea: Has bright red stems, white pith and white fruit.
      Cornus racemosa: Has gray stems and domed clusters of white fruit.
  - id: 205
    latin: Cornus racemosa
    name: Gray dogwood
    other_names: [Panicled dogwood, Northern swamp dogwood]
    synonyms: [Cornus paniculata, Cornus foemina subsp. racemosa, Swida racemosa]
    states: AR CT DC DE IA IL IN KY MA MD ME MI MN MO NC ND NE NH NJ NY OH PA RI SD VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [4, 15], spread: 1.2, density: dense}
    leaf: {length_in: [1.5, 4], outline: [lance, elliptic, ovate], ratio: 2.4, base: wedge, stalk: 0.12, color: gray-green, underside: pale, autumn: wine}
    flower: {cluster: panicle, posture: erect}
    fruit: {color: white, size_in: 0.25, cluster: panicle, count: 12, posture: erect, stalk_color: red}
    bark: {color: gray, twig: tan}
    account:
      look_for: A mounded thicket of thin gray stems, with white berries on bright red stalks.
      description: A colonizer of old fields that spreads underground into twiggy, round-topped patches. It accepts drier soil than the other shrub dogwoods of the North. Birds strip the fruit within weeks, but the red stalks stay on and give the whole thicket a pink haze into early winter.
      size: Usually 4 to 10 ft tall, rarely 15 ft, in colonies many yards across.
      leaves: Opposite, 1½ to 4 in long, narrow and long-pointed, with 3 or 4 pairs of curved veins. They are smooth above, whitish beneath, and turn dusky purple.
      flowers: Small and creamy, in loose, domed or cone-shaped clusters about 2 in tall and as wide, from late May to July.
      fruit: White with a dark dot at the end, ¼ in wide, ripe in August and September.
      bark: Ash gray and smooth, a little flaky near the ground.
      twigs: Orange-tan in their first year, in contrast with the gray older wood, with white or light brown pith.
      habitat: Fencerows, roadsides, prairie edges, open woods and swamp margins.
    similar:
      Cornus drummondii: Leaves are rough above and woolly beneath, and the flower clusters are flatter.
      Cornus sericea: Stems are red, and the fruit clusters are flat-topped.
  - id: 206
    latin: Cornus rugosa
    name: Roundleaf dogwood
    other_names: [Round-leaved dogwood]
    synonyms: [Swida rugosa, Cornus circinata]
    states: CT DE IA IL IN KY MA MD ME MI MN ND NH NJ NY OH PA RI VA VT WI WV
    frequency: occasional
    plant: {habit: shrub, form: upright, height_ft: [4, 16], spread: 0.85, stems: 3}
    leaf: {length_in: [2.5, 6], outline: [round, ovate], ratio: 1.2, tip: [acute, taper], base: round, stalk: 0.15, color: green, underside: [hairy, pale], autumn: wine}
    fruit: {color: [blue, white], size_in: 0.24, count: 14, stalk_color: red}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Nearly circular, deeply veined leaves in pairs, on greenish twigs streaked with purple.
      description: A shrub of rocky northern woods, found on dry slopes where other shrub dogwoods would want wetter feet. It often has just one or a few main stems, branching near the top like a miniature tree. Its broad leaves are held flat to catch the light beneath aspen, oak and pine.
      size: Usually 4 to 10 ft tall, rarely as much as 16 ft.
      leaves: Opposite, 2½ to 6 in long and almost as wide, with an abrupt point and 6 to 9 pairs of sunken, curving veins. The underside is softly woolly.
      flowers: White, in dense, flat clusters 2 to 3 in across, from late May to early July.
      fruit: Pale blue to greenish white, about ¼ in wide, on reddish stalks in late summer. Grouse feed on them.
      bark: Greenish and warty when young, aging to gray-brown.
      twigs: Yellow-green or pinkish, with dark purple dashes and white pith.
      habitat: Talus, ledges, wooded dunes and thin upland forest, often over limestone.
    similar:
      Cornus alternifolia: Leaves are alternate, narrower and long-stalked.
      Viburnum lantanoides: The round leaves are finely toothed and heart-shaped at the base.
  - id: 207
    latin: Cornus sericea
    name: Red-osier dogwood
    other_names: [Redtwig dogwood, Creek dogwood, Redosier dogwood, American dogwood]
    synonyms: [Cornus stolonifera, Cornus occidentalis, Swida sericea]
    states: AZ CA CO CT DE IA ID IL IN KS KY MA MD ME MI MN MT ND NE NH NJ NM NV NY OH OR PA RI SD UT VA VT WA WI WV WY
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [3, 15], spread: 1.3, stems: 12}
    leaf: {length_in: [2, 5], outline: [ovate, elliptic, lance], ratio: 1.9, base: round, stalk: 0.2, color: green, underside: [pale, hairy], autumn: wine}
    fruit: {color: [white, blue], size_in: 0.3, count: 16}
    bark: {color: red, twig: red}
    account:
      look_for: Smooth, blood-red stems in wet ground, with paired, curve-veined leaves and white berries.
      description: The most widespread American dogwood, and the brightest thing in a snowy marsh. Its color deepens through late winter and fades toward green in summer or shade. Low stems root where they lie, so one plant becomes a broad tangle. Moose, elk and beaver browse it heavily.
      size: Usually 3 to 9 ft tall, reaching 15 ft near the Pacific coast.
      leaves: Opposite, 2 to 5 in long and untoothed, with 5 to 7 pairs of veins and a whitish underside. They turn red to purple.
      flowers: Small, white and four-petaled, in flat clusters 1 to 2½ in wide from May to July, with stray blooms until fall.
      fruit: White or tinged lead blue, about ⅓ in wide, often present along with the flowers.
      bark: Red with scattered corky pores, graying only at the base of old stems.
      twigs: Glossy and supple, with wide white pith.
      habitat: Stream banks, lake shores, fens and shrub swamps, up to about 10,000 ft in the Rockies.
    similar:
      Cornus amomum: Twigs are dull maroon and silky, with brown pith, and the fruit is deep blue.
      Cornus racemosa: Stems are gray, and only the fruit stalks are red.
