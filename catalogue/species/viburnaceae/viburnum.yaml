shared:
  leaf: {type: simple, arrangement: opposite, persistence: deciduous}
  flower: {color: [white, cream], type: open, size_in: 0.22, cluster: flat, petals: 5}
  fruit: {type: berry, cluster: flat}
species:
  - id: 1002
    latin: Viburnum acerifolium
    name: Mapleleaf viburnum
    other_names: [Dockmackie, Maple-leaved arrowwood]
    states: AL AR CT DC DE FL GA IL IN KY LA MA MD ME MI MS NC NH NJ NY OH PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [3, 6], spread: 0.9, density: sparse}
    leaf: {type: [palmate-lobed, simple], length_in: [2, 5], outline: [ovate, round], ratio: 1.1, margin: [coarse, toothed], tip: [acute, taper], base: heart, veins: palmate, stalk: 0.25, lobes: [3, 3], lobe_tip: pointed, sinus: 0.3, color: green, underside: hairy, autumn: pink}
    fruit: {color: [black, blue, red, purple], size_in: 0.32, ratio: 1.2, count: 9, posture: erect}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: What seems a patch of maple saplings, but with velvety leaves and flat clusters of flowers or black berries.
      description: A slim, suckering shrub that thrives in the dry shade of oak and beech woods. Its fall color is like nothing else there, a range of creamy pink, rose and dusky purple. Where deer are many it may be browsed too low to bloom.
      size: Usually 3 to 6 ft tall, in loose colonies.
      leaves: Opposite, 2 to 5 in long and coarsely toothed, with three pointed lobes, though some are barely lobed. The downy underside is peppered with minute dark dots.
      flowers: Creamy white, sometimes pink in bud and all the same size, in long-stalked clusters 1½ to 3 in wide in May and June.
      fruit: About ⅓ in long, passing through red and purple to blue-black and lasting into winter.
      bark: Smooth and gray-brown, on stems rarely thicker than a finger.
      twigs: Straight and finely hairy, with pointed, purplish buds.
      habitat: Upland woods, rocky slopes and ravines, usually on acid soil.
    similar:
      Acer rubrum: Saplings have smooth leaves, whitish beneath, on long red stalks.
      Viburnum trilobum: A taller wetland shrub with red fruit and a ring of large flowers around each cluster.
  - id: 1003
    latin: Viburnum cassinoides
    name: Witherod
    other_names: [Northern wild raisin, Withe-rod, Witherod viburnum]
    synonyms: [Viburnum nudum var. cassinoides]
    states: AL CT DC DE GA IL IN KY MA MD ME MI NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [5, 15], spread: 0.9}
    leaf: {length_in: [1.5, 4], outline: [elliptic, ovate, oblong, lance], ratio: 2.2, margin: [fine, scalloped, wavy, entire], tip: [acute, taper], base: wedge, veins: looping, stalk: 0.14, color: green, underside: [green, rusty], autumn: red}
    fruit: {color: [blue, pink, black, red], size_in: 0.35, ratio: 1.2, count: 18, details: bloom}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: Pink and blue berries in the same cluster, and long, slim, tan buds between dull paired leaves.
      description: A neat, rounded shrub of northern wetlands and Appalachian balds. A withe is a pliant shoot used for tying, and its stems bend that easily. It is the upland and northern counterpart of possumhaw viburnum, and many books treat the two as one species.
      size: Usually 5 to 10 ft tall, sometimes 15 ft.
      leaves: Opposite, thickish and 1½ to 4 in long, with a short, blunt point and low, uneven teeth or none. They open bronze and turn crimson.
      flowers: Creamy and heavy-scented, in clusters 2 to 4 in wide raised on a short common stalk, in June and early July.
      fruit: About ⅓ in long, changing from pale green through pink or red to waxy blue, then shriveling black.
      bark: Gray-brown and smooth, with scattered pores.
      twigs: Dull and slightly scurfy. The flower bud has a swollen base that its two scales do not quite cover.
      habitat: Bog edges, swamps, lake shores, damp woods and rocky summits, on acid soil.
    similar:
      Viburnum nudum: Leaves are glossier and nearly always untoothed, and the clusters are longer-stalked.
      Viburnum lentago: Leaves have sharp, even teeth and wavy-edged stalks, and the buds are gray.
  - id: 1004
    latin: Viburnum dentatum
    name: Arrowwood
    other_names: [Southern arrowwood, Arrowwood viburnum, Northern arrowwood, Smooth arrowwood]
    synonyms: [Viburnum recognitum, Viburnum scabrellum]
    states: AL AR CT DC DE FL GA IA IL IN KY LA MA MD ME MO MS NC NH NJ NY OH PA RI SC TN TX VA VT WV
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [5, 15], spread: 0.95, stems: 10, density: dense}
    leaf: {length_in: [1.5, 4.5], outline: [ovate, round], ratio: 1.3, margin: [coarse, toothed], tip: [acute, taper], base: round, veins: straight, stalk: 0.25, color: green, underside: [green, hairy], autumn: wine}
    fruit: {color: [blue, black], size_in: 0.3, ratio: 1.15, count: 20, posture: erect}
    bark: {color: gray, twig: gray-brown}
    account:
      look_for: Paired, roundish leaves that look cut with pinking shears, a straight vein running to each big tooth.
      description: A dense shrub that sends up long, perfectly straight shoots from its base, by tradition used for arrow shafts. Southern plants tend to be hairy and northern ones smooth, and the latter are sometimes named as a separate species. In the Northeast an introduced leaf beetle often reduces the foliage to lace.
      size: Usually 5 to 10 ft tall, occasionally 15 ft.
      leaves: Opposite, 1½ to 4½ in long and somewhat pleated, on stalks of ½ to 1 in. They turn yellow to reddish purple.
      flowers: White with protruding yellowish stamens, in flat heads 2 to 4 in across from May to early July.
      fruit: Slate blue to blue-black and about ⅓ in long, in August and September.
      bark: Gray and smooth, finely cracked near the base.
      twigs: Slender and faintly ridged, with small brown buds pressed close.
      habitat: Low woods, swamp edges, stream banks and coastal thickets.
    similar:
      Viburnum rafinesqueanum: Leaves are smaller and almost stalkless, with fewer teeth, and it grows in dry woods.
      Viburnum acerifolium: Most leaves have three lobes.
  - id: 1005
    latin: Viburnum edule
    name: Squashberry
    other_names: [Mooseberry, Highbush cranberry, Few-flowered cranberrybush]
    synonyms: [Viburnum pauciflorum]
    states: CA CO ID ME MI MN MT NH NY OR PA SD VT WA WI WY
    frequency: scarce
    plant: {habit: shrub, form: open, height_ft: [2, 8], spread: 1, density: sparse}
    leaf: {type: [palmate-lobed, simple], length_in: [2, 4], outline: [round, ovate, elliptic], ratio: 1.05, margin: [toothed, coarse], tip: acute, base: round, veins: palmate, stalk: 0.25, lobes: [3, 3], lobe_tip: pointed, sinus: 0.18, color: green, underside: [green, hairy], autumn: red}
    flower: {count: 12}
    fruit: {color: [red, orange], size_in: 0.4, ratio: 1.1, count: 4}
    bark: {color: gray, twig: red-brown}
    account:
      look_for: Rounded leaves with three shallow lobes near the tip, and little bunches of 2 to 5 red fruits tucked between a pair.
      description: A straggling shrub of the far north that reaches the lower states only in cold, damp spots in the mountains and around Lake Superior. After frost its fruit gives the woods a sour, musty smell. Moose and snowshoe hares browse the stems.
      size: Usually 2 to 6 ft tall, rarely 8 ft.
      leaves: Opposite, 2 to 4 in long and sharply toothed, the topmost pair often unlobed. They turn crimson early in fall.
      flowers: White, small and all alike, in clusters only about 1 in wide on short, two-leaved side shoots from May to July.
      fruit: Shiny, orange to red and under ½ in long, with one flat stone.
      bark: Smooth and gray with a reddish cast.
      twigs: Hairless and red-brown, with glossy dark red buds.
      habitat: Stream banks, swamp margins, mossy talus and moist spruce-fir forest.
    similar:
      Viburnum trilobum: Leaves are deeply lobed, and the wide clusters are ringed with large flowers.
      Acer glabrum: Leaves have long red stalks, and the fruit is winged.
      Ribes triste: The lobed leaves are alternate, and the red berries hang in strings.
  - id: 1006
    latin: Viburnum ellipticum
    name: Oval-leaf viburnum
    other_names: [Western viburnum, Oregon viburnum, Common viburnum, Western wayfaring tree]
    states: CA OR WA
    frequency: scarce
    plant: {habit: shrub, form: upright, height_ft: [3, 12], spread: 0.8, density: sparse}
    leaf: {length_in: [1, 3], outline: [elliptic, round, ovate], ratio: 1.35, margin: [coarse, toothed], tip: round, base: round, veins: three, stalk: 0.2, color: dark, underside: [hairy, pale], autumn: red}
    flower: {size_in: 0.3}
    fruit: {color: [black, red], size_in: 0.45, ratio: 1.35, count: 9}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: Paired oval leaves with 3 to 5 main veins from the base and big blunt teeth around the outer half.
      description: A loosely branched shrub of oak country west of the Cascades, most often seen in the Willamette Valley and the Columbia River Gorge. It is rare and scattered in northern California. It commonly grows intermixed with poison oak, so look before reaching in.
      size: Usually 3 to 8 ft tall, sometimes 12 ft, spreading slowly by suckers.
      leaves: Opposite, firm and 1 to 3 in long, dark above and paler beneath, with hairy veins and stalks. Their fall color is red.
      flowers: White and about ⅓ in wide, with long stamens, in stalked clusters 1 to 2 in across in May and June.
      fruit: Oval and nearly ½ in long, turning red and then shiny black, with a grooved stone.
      bark: Gray-brown and fairly smooth.
      twigs: Thin and straight, with pointed, scaly brown buds.
      habitat: Open oak and pine woods, bottomland thickets and north-facing chaparral, below about 4,500 ft.
    similar:
      Amelanchier alnifolia: Leaves have much the same shape, but are alternate.
      Viburnum edule: Leaves are mostly three-lobed, and the ripe fruit is red.
      Philadelphus lewisii: Leaves are pointed, with large four-petaled flowers and dry capsules.
  - id: 1007
    latin: Viburnum lantanoides
    name: Hobblebush
    other_names: [Witch-hobble, Moosewood, Witch hopple]
    synonyms: [Viburnum alnifolium]
    states: CT GA KY MA MD ME NC NH NJ NY OH PA RI TN VA VT WV
    frequency: common
    plant: {habit: shrub, form: arching, height_ft: [3, 12], spread: 1.4, density: sparse, details: layered}
    leaf: {length_in: [4, 8], outline: [heart, round, ovate], ratio: 1.1, margin: [fine, toothed], tip: [acute, taper], base: heart, veins: straight, stalk: 0.22, color: green, underside: [rusty, hairy], autumn: wine}
    flower: {color: [white, cream, pink], size_in: 0.8, count: 12, details: lacecap}
    fruit: {color: [red, black, purple], size_in: 0.35, ratio: 1.3, count: 14, posture: erect}
    bark: {color: gray-brown, twig: cinnamon}
    account:
      look_for: Pairs of big, round, quilted leaves on sprawling branches, and in winter tan buds like a rabbit's ears.
      description: A shrub of cool mountain forests whose branches bend down and root at the tips, making loops that trip anyone who leaves the trail. Its flowers light the understory before the trees are in leaf. The foliage starts turning in August, in blotches of bronze and purple.
      size: Usually 3 to 8 ft tall, rarely 12 ft.
      leaves: Opposite, 4 to 8 in long, heart-shaped at the base and finely toothed, with rusty fuzz on the veins beneath.
      flowers: Flat, lacy clusters 3 to 5 in wide in May, with a ring of showy white or pinkish sterile blooms up to 1 in across around tiny fertile ones.
      fruit: Oval and about ⅓ in long, bright red in late summer and finally purple-black.
      bark: Gray-brown to purplish, smooth with a few warts.
      twigs: Scurfy and cinnamon-colored. The buds have no scales, only two folded, felted leaves.
      habitat: Shady, moist woods and ravines under beech, yellow birch, hemlock and spruce, above 3,000 ft in the South.
    similar:
      Cornus rugosa: The round leaves are untoothed, with veins curving toward the tip.
      Hydrangea arborescens: Blooms in summer, and has peeling bark and tiny dry capsules.
      Acer pensylvanicum: Leaves have three points, and the bark is striped.
  - id: 1008
    latin: Viburnum lentago
    name: Nannyberry
    other_names: [Sheepberry, Sweet viburnum]
    states: CT IA IL IN KY MA MD ME MI MN MO MT ND NE NH NJ NY OH PA RI SD VA VT WI WV WY
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [10, 35], spread: 0.7, stems: 4}
    leaf: {length_in: [2, 4], outline: [ovate, elliptic], ratio: 1.9, margin: fine, tip: [taper, acute], base: round, veins: looping, stalk: 0.24, color: green, underside: green, autumn: wine, details: [glossy, winged-stalk]}
    fruit: {color: [blue, black, red, pink, yellow], size_in: 0.5, ratio: 1.35, count: 12, posture: hanging, stalk_color: red, details: bloom}
    bark: {type: scaly, color: dark-gray, twig: gray-brown}
    account:
      look_for: Paired, long-tipped leaves on stalks with ruffled edges, and long gray buds shaped like a crane's head and bill.
      description: The tallest northern viburnum, a leggy, suckering shrub or small tree whose outer branches arch with age. Its wet wood and old fruit smell of goat, which may explain the name. Waxwings, grouse and robins feed on the clusters well into winter.
      size: Usually 10 to 20 ft tall, occasionally 35 ft.
      leaves: Opposite, shiny and 2 to 4 in long, with fine, sharp teeth, an abruptly drawn-out point and tiny black dots beneath. Fall color is a mix of orange, red and purple.
      flowers: Creamy white, in domed clusters 2 to 4½ in wide that branch directly from the twig tip, in May and June.
      fruit: Oval and about ½ in long, ripening through yellow and rose to waxy blue-black on drooping red stalks.
      bark: Dark gray, broken into small scaly plates on older trunks.
      twigs: Long and flexible, with two-scaled end buds up to 1 in long.
      habitat: Swamp edges, stream banks, moist woods and fencerows.
    similar:
      Viburnum prunifolium: Leaves are smaller and blunter, on plain stalks, with stiff side twigs and short buds.
      Viburnum cassinoides: Leaves have low, rounded teeth or none, and the buds are tan.
  - id: 1009
    latin: Viburnum nudum
    name: Possumhaw viburnum
    other_names: [Smooth witherod, Southern wild raisin, Swamp haw]
    states: AL AR CT DC DE FL GA KY LA MD MS NC NJ NY PA RI SC TN TX VA
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 20], spread: 0.8, stems: 4}
    leaf: {persistence: [deciduous, evergreen], length_in: [2.5, 6], outline: [elliptic, oblong, obovate, lance], ratio: 2.3, margin: [entire, wavy, scalloped], tip: [acute, taper, round], base: wedge, veins: looping, stalk: 0.13, color: dark, underside: [green, rusty], autumn: wine, details: [glossy, rolled]}
    fruit: {color: [blue, pink, black], size_in: 0.33, ratio: 1.1, count: 20, details: [bloom, stalked]}
    bark: {type: smooth, color: gray-brown, twig: red-brown}
    account:
      look_for: Glossy, smooth-edged paired leaves in a southern swamp, with berries that turn from bright pink to blue.
      description: An open, rather lanky shrub of acid wetlands, where it keeps company with sweetbay, red maple and often poison sumac. Its leathery foliage looks evergreen and in Florida may hang on well into winter. It is unrelated to the red-fruited holly that is also called possumhaw.
      size: Usually 6 to 12 ft tall, rarely a slender tree of 20 ft.
      leaves: Opposite, 2½ to 6 in long, pointed or blunt, with slightly rolled or faintly scalloped edges and tiny rusty dots beneath. They turn maroon.
      flowers: Creamy, in flat heads 2 to 5 in wide held on a bare stalk of 1 to 2 in, from March to early July.
      fruit: Nearly round, about ⅓ in long and waxy, with several colors showing at once in early fall.
      bark: Gray-brown, smooth or lightly warty.
      twigs: Somewhat shiny, ending in a narrow, pointed, red-brown bud.
      habitat: Bay swamps, seeps, blackwater stream banks and wet flatwoods.
    similar:
      Viburnum cassinoides: Leaves are smaller, duller and usually toothed, and the clusters are short-stalked.
      Cephalanthus occidentalis: Leaves are often in threes, and the flowers and fruit form balls.
      Cornus foemina: Leaf veins curve toward the tip, and the flowers have four petals.
  - id: 1010
    latin: Viburnum obovatum
    name: Walter's viburnum
    other_names: [Small-leaf viburnum, Small-leaf arrowwood, Walter viburnum]
    states: AL FL GA SC
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 25], spread: 0.85, stems: 4, density: dense}
    leaf: {persistence: [evergreen, deciduous], length_in: [0.7, 2], outline: [obovate, oblanceolate], ratio: 2, margin: [entire, fine, scalloped], tip: round, base: wedge, veins: faint, stalk: 0.05, color: dark, underside: green, details: glossy}
    fruit: {color: [black, red], size_in: 0.3, ratio: 1.3, count: 7}
    bark: {type: blocky, color: dark-gray, twig: gray-brown, relief: fine}
    account:
      look_for: Small, spoon-shaped paired leaves on stiff twigs, smothered in white flowers at the end of winter.
      description: The smallest-leaved native viburnum, a twiggy, suckering shrub or little tree found through most of Florida. It is evergreen in mild winters and briefly bare in cold ones. Cardinals and mockingbirds nest in its dense crown, and dwarf forms are widely planted as hedges.
      size: Usually 6 to 15 ft tall, sometimes 25 ft on riverbanks, with several crooked trunks.
      leaves: Opposite, almost stalkless and ¾ to 2 in long, untoothed or faintly toothed near the rounded tip, with minute brown dots beneath.
      flowers: Small and five-lobed, in many stalkless clusters about 2 in wide, with the new leaves from February to April.
      fruit: Oval and about ⅓ in long, turning red and then glossy black in summer.
      bark: Dark gray to blackish, cracked into small blocks on old trunks.
      twigs: Rigid and gray-brown, with many short shoots set at right angles.
      habitat: Low hammocks, riverbanks and floodplain woods, especially over limestone.
    similar:
      Ilex vomitoria: Leaves are alternate and scalloped all around, and the ripe fruit is red.
      Forestiera segregata: Has tiny greenish flowers and fruit along the twigs, not at their ends.
  - id: 1011
    latin: Viburnum prunifolium
    name: Blackhaw
    other_names: [Smooth blackhaw, Blackhaw viburnum, Stagbush]
    states: AL AR CT DC DE GA IA IL IN KS KY LA MD MI MO MS NC NJ NY OH OK PA SC TN TX VA WI WV
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [8, 30], spread: 0.8, stems: 3, density: dense}
    leaf: {length_in: [1.2, 3.5], outline: [elliptic, ovate, obovate], ratio: 1.7, margin: fine, tip: [acute, round], base: round, veins: looping, stalk: 0.19, color: green, underside: green, autumn: wine, details: red-stalk}
    fruit: {color: [blue, black, pink], size_in: 0.45, ratio: 1.4, count: 9, posture: hanging, stalk_color: red, details: bloom}
    bark: {type: blocky, color: gray-brown, twig: gray, relief: fine}
    account:
      look_for: Stiff side twigs paired at right angles like fish bones, with small, finely toothed oval leaves on reddish stalks.
      description: A rigid, twiggy shrub or crooked little tree with the outline of a hawthorn but no true thorns. It blooms at about the same time as flowering dogwood and has similar checkered bark. Birds, foxes and squirrels take the fruit through fall and early winter.
      size: Usually 8 to 15 ft tall, reaching 30 ft, with a trunk up to 6 in thick.
      leaves: Opposite, hairless and rather dull, 1¼ to 3½ in long, blunt or short-pointed. They turn red to deep purple.
      flowers: White, in gently domed, stalkless clusters 2 to 4 in wide in April and May.
      fruit: Nearly ½ in long, pinkish and then blue-black with a waxy film, holding one flat stone.
      bark: Gray-brown, broken into small, rough rectangles.
      twigs: Gray and spurlike, with short, pinkish gray, two-scaled buds.
      habitat: Woodland edges, fencerows, rocky hillsides and stream terraces.
    similar:
      Viburnum rufidulum: Leaves are very glossy, with dark rusty hair on the stalks and buds.
      Viburnum lentago: Leaves have long tips and wavy-edged stalks.
      Crataegus crus-galli: Leaves are alternate, and the twigs bear long thorns.
  - id: 1012
    latin: Viburnum rafinesqueanum
    name: Downy arrowwood
    other_names: [Rafinesque's viburnum, Shortstalk arrowwood]
    synonyms: [Viburnum rafinesquianum, Viburnum affine]
    states: AL AR CT DE GA IA IL IN KY MA MD MI MN MO NC ND NH NJ NY OH OK PA SC SD TN VA VT WI WV
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [3, 10], spread: 0.9, stems: 8}
    leaf: {length_in: [1.2, 3], outline: [ovate, elliptic], ratio: 1.6, margin: [coarse, toothed], tip: [acute, taper], base: round, veins: straight, stalk: 0.07, color: green, underside: [hairy, green], autumn: wine}
    fruit: {color: [black, purple, blue], size_in: 0.32, ratio: 1.4, count: 12, posture: erect}
    bark: {color: gray, twig: gray-brown}
    account:
      look_for: Small, coarsely toothed, nearly stalkless leaves in pairs, soft beneath, on a shrub of dry woods.
      description: The upland arrowwood, lower and finer-twigged than its relative of wet ground. It forms chest-high patches under oaks and hickories, from the Piedmont to the edge of the northern prairie. In October the foliage turns a smoky rose-purple that picks out every colony on a hillside.
      size: Usually 3 to 6 ft tall, seldom 10 ft.
      leaves: Opposite and 1¼ to 3 in long, with about 4 to 10 teeth on a side. The very short stalk usually has a pair of bristlelike appendages (stipules).
      flowers: Creamy white and rather rank-smelling, in flat clusters 1½ to 3 in wide from late April to June.
      fruit: Slightly flattened, glossy purple-black and about ⅓ in long, ripe by August.
      bark: Gray and smooth, with small raised pores.
      twigs: Thin and yellow-brown at first, with pointed buds of several scales.
      habitat: Rocky slopes, bluffs and open upland forest, often on limy soil.
    similar:
      Viburnum dentatum: Leaves are larger, with more teeth and stalks at least ½ in long.
      Viburnum acerifolium: Leaves are three-lobed and plainly stalked.
  - id: 1013
    latin: Viburnum rufidulum
    name: Rusty blackhaw
    other_names: [Southern blackhaw, Rusty nannyberry, Bluehaw]
    states: AL AR FL GA IL IN KS KY LA MO MS NC OH OK SC TN TX VA
    frequency: occasional
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 30], spread: 0.85}
    leaf: {length_in: [1, 3.5], outline: [elliptic, obovate, ovate], ratio: 1.55, margin: fine, tip: [round, acute], base: wedge, veins: looping, stalk: 0.15, color: dark, underside: [rusty, green], autumn: red, details: glossy}
    fruit: {color: [blue, black, purple], size_in: 0.5, ratio: 1.4, count: 10, posture: hanging, stalk_color: red, details: bloom}
    bark: {type: blocky, color: dark-brown, twig: gray}
    account:
      look_for: Very shiny, leathery paired leaves, with dark rust-colored velvet on the buds and leafstalks.
      description: The southern blackhaw, a slow-growing understory tree that tolerates more heat and drought than any other native viburnum and ranges well into central Texas. It usually stands alone or in a small group of root sprouts, with a short trunk and a stiff, irregular crown. Bluebirds, waxwings and foxes feed on the fruit.
      size: Usually 10 to 20 ft tall, occasionally 30 ft, with a trunk up to 10 in thick.
      leaves: Opposite, 1 to 3½ in long, finely toothed and mostly blunt, with reddish hairs along the midrib beneath. They turn glowing shades of pink, red and purple.
      flowers: Bright white and about ¼ in wide, in rounded clusters up to 5 in across, just after the leaves from March to May.
      fruit: Dark blue and waxy, oval and about ½ in long, drooping on red stalks in fall.
      bark: Dark brown to nearly black, checked into squares like that of flowering dogwood.
      twigs: Rigid and ash gray, dusted with rusty hair when new.
      habitat: Dry, rocky woods, limestone glades, fencerows and well-drained stream banks.
    similar:
      Viburnum prunifolium: Leaves are thinner and dull, and the buds are grayish.
      Cornus florida: Leaves are untoothed, with curving veins, and the fruit is red.
  - id: 1014
    latin: Viburnum trilobum
    name: Highbush cranberry
    other_names: [American cranberrybush, Cranberry viburnum, Pembina]
    synonyms: [Viburnum opulus var. americanum, Viburnum opulus subsp. trilobum]
    states: CT IA ID IL IN MA ME MI MN MT ND NE NH NJ NY OH PA RI SD VA VT WA WI WV WY
    frequency: occasional
    plant: {habit: shrub, form: arching, height_ft: [6, 15], spread: 0.95, stems: 7}
    leaf: {type: palmate-lobed, length_in: [2, 5], outline: [ovate, round], ratio: 1.05, margin: [coarse, toothed, entire], base: round, veins: palmate, stalk: 0.27, lobes: [3, 3], lobe_tip: pointed, sinus: 0.45, color: green, underside: [green, hairy], autumn: red}
    flower: {size_in: 0.7, count: 14, details: lacecap}
    fruit: {color: [red, orange], size_in: 0.4, ratio: 1.05, count: 16, posture: hanging}
    bark: {color: gray, twig: tan}
    account:
      look_for: Drooping bunches of translucent red fruit among paired leaves with three long, spreading lobes.
      description: A tall shrub of northern wetlands, unrelated to true cranberries. Its fruit hangs through the snow until waxwings finally take it. The European cranberrybush, now the commoner of the two near towns, has dish-shaped glands on the leafstalk; on the native they are small and round-topped.
      size: Usually 6 to 12 ft tall, sometimes 15 ft.
      leaves: Opposite, maplelike and 2 to 5 in long, the lobes coarsely toothed or nearly smooth-edged. They turn scarlet to purple.
      flowers: Flat clusters 3 to 4 in wide in late May and June, with a border of white sterile blooms about ¾ in across surrounding the tiny fertile ones.
      fruit: Round, juicy and nearly ½ in wide, turning from orange to red in September.
      bark: Gray and thin, slightly roughened with age.
      twigs: Hairless and tan, usually ending in two plump reddish buds.
      habitat: Fens, swamp edges, stream banks and cool, damp thickets.
    similar:
      Viburnum edule: Leaves are shallowly lobed, and the small clusters have no showy border.
      Viburnum acerifolium: A low shrub of dry woods, with downy leaves and black fruit.
      Physocarpus opulifolius: The lobed leaves are alternate, and the bark peels in strips.
