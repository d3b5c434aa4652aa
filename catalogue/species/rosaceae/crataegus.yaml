shared:
  plant: {habit: [tree, shrub], thorns: always}
  leaf: {arrangement: alternate, persistence: deciduous, base: wedge, veins: straight, color: green}
  flower: {color: white, type: open, cluster: flat, petals: 5}
  fruit: {type: berry, ratio: 1, cluster: flat, details: crown}
  bark: {type: scaly, color: gray-brown, twig: red-brown}
species:
  - id: 770
    latin: Crataegus aestivalis
    name: Eastern mayhaw
    other_names: [May hawthorn, Mayhaw, Apple haw]
    states: AL FL GA MS NC SC
    frequency: occasional
    plant: {form: round, height_ft: [10, 40], spread: 0.85, thorns: sometimes}
    leaf: {type: [simple, tip-lobed], length_in: [1, 2], outline: [obovate, oblanceolate, elliptic], ratio: 2.1, margin: [scalloped, fine, toothed], tip: [acute, round], veins: looping, stalk: 0.12, lobes: [3, 3], lobe_tip: [round, pointed], sinus: 0.15, color: dark, underside: [green, hairy], details: glossy}
    flower: {size_in: 0.9, cluster: umbel, count: 3, eye: pink, details: bare-twig}
    fruit: {color: [red, yellow], size_in: 0.5, cluster: umbel, count: 2}
    bark: {color: gray, inner: red-brown}
    account:
      look_for: A hawthorn standing in shallow water, in flower by late winter and in red fruit by May.
      description: Mayhaws run months ahead of other hawthorns. This one rings the seasonal ponds of the southeastern coastal plain, where its fallen fruit floats and collects along the shore for raccoons, deer and wood ducks.
      size: A round-topped tree or large shrub of 10 to 30 ft, now and then 40 ft.
      leaves: Glossy, 1 to 2 in long and wedge-based, with small blunt teeth beyond the middle. The underside is smooth except for tufts in the vein angles.
      flowers: White and nearly 1 in wide with pink anthers, two to four together on bare twigs in February and March.
      fruit: Juicy, shiny and ⅓ to ¾ in across, red or now and then yellow.
      bark: Gray, flaking in thin scales over reddish brown.
      twigs: Bear scattered straight thorns about 1 in long, or almost none.
      habitat: Sinkhole ponds, wet flatwoods and river swamps that flood in winter.
    similar:
      Crataegus opaca: Leaves are longer, dull and rusty-hairy along the veins beneath.
      Crataegus viridis: Flowers come in many-branched clusters after the leaves, and the small fruit ripens in fall.
  - id: 771
    latin: Crataegus berberifolia
    name: Barberry hawthorn
    other_names: [Barberry-leaf hawthorn, Engelmann's hawthorn]
    synonyms: [Crataegus engelmannii]
    states: AL AR FL GA IL KS KY LA MO MS NC OK SC TN TX VA
    frequency: occasional
    plant: {form: spreading, height_ft: [10, 30], spread: 1.1, thorns: sometimes, details: layered}
    leaf: {type: simple, length_in: [1, 2.5], outline: [obovate, oblanceolate], ratio: 1.9, margin: [fine, toothed, scalloped], tip: [round, acute], stalk: 0.12, color: dark, underside: hairy, autumn: orange, details: glossy}
    flower: {size_in: 0.6, count: 9}
    fruit: {color: [red, orange, yellow], size_in: 0.38, count: 5}
    bark: {color: dark-gray, twig: gray-brown}
    account:
      look_for: Small, shiny, unlobed spoon-shaped leaves that are downy beneath, on hairy, long-thorned twigs.
      description: In effect a hairy, smaller-leaved cockspur hawthorn, and some botanists treat it as no more than that. It is most plentiful in Louisiana and Arkansas, where its wide, level branches stand out in pastures and prairie remnants.
      size: Generally 10 to 20 ft tall, sometimes 30 ft, with a crown as broad.
      leaves: Stiff, 1 to 2½ in long and short-stalked, finely toothed around the blunt outer half and tapering evenly to the base.
      flowers: White, a little over ½ in wide, on densely hairy stalks from March to May.
      fruit: Orange to red, sometimes yellowish, about ⅜ in wide with two or three stones, ripe in October.
      bark: Dark gray and broken into narrow scales.
      twigs: Downy in their first year, usually with slender blackish thorns 1 to 2 in long.
      habitat: Clay prairies, glades, brushy fields and open low woods.
    similar:
      Crataegus crus-galli: Leaves, twigs and flower stalks are all hairless.
      Crataegus uniflora: A low shrub with solitary flowers and long, leafy sepals on the fruit.
      Sideroxylon lanuginosum: Leaves are untoothed, the sap is milky, and the berries are black.
  - id: 772
    latin: Crataegus brachyacantha
    name: Blueberry hawthorn
    other_names: [Blue haw, Pomette bleue]
    states: AL AR GA LA MS OK TX
    frequency: occasional
    plant: {form: round, height_ft: [20, 50], spread: 0.8, density: dense, thorns: sometimes}
    leaf: {type: [simple, pinnate-lobed], length_in: [0.75, 2], outline: [elliptic, oblanceolate, obovate], ratio: 2.1, margin: [scalloped, fine], tip: [acute, round], veins: looping, stalk: 0.25, lobes: [3, 3], lobe_tip: [round, pointed], sinus: 0.35, color: dark, underside: green, autumn: orange, details: glossy}
    flower: {color: [white, orange], size_in: 0.45, count: 18}
    fruit: {color: [blue, black], size_in: 0.42, count: 6, details: [crown, bloom]}
    bark: {color: dark-brown, twig: gray-brown}
    account:
      look_for: A southern hawthorn with blue fruit and short, curved thorns.
      description: One of the largest hawthorns, and the only one in the South whose fruit is not red, orange or yellow. It is centered on Louisiana and eastern Texas, where old trees have a real trunk and a dense, lustrous crown.
      size: From 20 to 50 ft tall, with a trunk up to 18 in thick.
      leaves: Shiny, narrowly oval and ¾ to 2 in long, with low rounded teeth. Only those on vigorous shoots are lobed.
      flowers: Under ½ in wide, in crowded clusters in April and May, opening white and fading to orange.
      fruit: Nearly ½ in across and black under a bright blue wax, from late August.
      bark: Dark brown, furrowed and scaly on big trunks.
      twigs: Grayish, their hooked thorns seldom over ⅔ in long.
      habitat: Bayou margins, wet prairies and bottomland woods on heavy soil.
    similar:
      Crataegus viridis: Fruit is orange-red, and the pale bark flakes to show cinnamon patches.
      Crataegus crus-galli: Thorns are several times longer, and the fruit is dull red.
  - id: 773
    latin: Crataegus calpodendron
    name: Pear hawthorn
    other_names: [Late hawthorn, Pear haw, Urn-tree]
    synonyms: [Crataegus chapmanii]
    states: AL AR GA IA IL IN KS KY LA MD MI MN MO MS NC NE NJ NY OH OK PA TN TX VA WI WV
    frequency: occasional
    plant: {form: spreading, height_ft: [8, 20], spread: 0.95, density: sparse, thorns: sometimes}
    leaf: {type: [simple, pinnate-lobed], length_in: [2, 4], outline: [elliptic, ovate, diamond], ratio: 1.45, margin: [double, toothed], tip: acute, stalk: 0.15, lobes: [7, 11], lobe_tip: pointed, sinus: 0.12, color: yellow-green, underside: hairy, autumn: orange}
    flower: {size_in: 0.55, count: 24, eye: pink}
    fruit: {color: [orange, red], size_in: 0.35, ratio: 1.3, count: 10, posture: erect, details: [crown, pear]}
    bark: {color: gray, twig: gray-brown}
    account:
      look_for: Large, dull, downy leaves with sunken veins, few thorns, and upright clusters of small pear-shaped fruit.
      description: Most hawthorns crowd together in sunny pastures, but this one lives singly in the shade of taller trees. It is also among the last to bloom, opening weeks after its neighbors have dropped their petals. With its broad leaves and scanty thorns it is easily passed by as something else.
      size: A slender tree or tall shrub, 8 to 20 ft high, with thin, level branches.
      leaves: Alternate, 2 to 4 in long and sharply double-toothed, often with a few slight lobes beyond the middle. The blade runs down onto the short stalk and stays softly hairy beneath.
      flowers: White and about ½ in wide, with some 20 pink anthers, in broad, woolly clusters in May and June, or April in the South.
      fruit: Shiny orange-red or bright red and about ⅓ in long, in September and October. Its two or three stones are pitted on the inner face.
      bark: Pale to dark gray, becoming thick and furrowed on old trunks.
      twigs: Woolly when new, and either unarmed or with occasional thorns 1 to 2 in long.
      habitat: Open woods, ravines and rocky banks of small streams, especially over limestone.
    similar:
      Crataegus succulenta: Heavily thorned, with glossier leaves, hairless twigs and round fruit.
      Crataegus punctata: Narrower leaves are widest near the tip, and the dotted fruit is twice as large.
  - id: 774
    latin: Crataegus chrysocarpa
    name: Fireberry hawthorn
    other_names: [Roundleaf hawthorn, Goldenberry hawthorn, Red haw]
    synonyms: [Crataegus rotundifolia, Crataegus piperi, Crataegus faxonii]
    states: CO CT IA ID IL IN KY MA MD ME MI MN MO MT ND NE NH NJ NM NY OH OR PA RI SD UT VA VT WA WI WV WY
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [5, 20], spread: 1.1, density: dense}
    leaf: {type: [pinnate-lobed, simple], length_in: [1, 3.5], outline: [round, diamond, ovate], ratio: 1.15, margin: [double, toothed], tip: acute, stalk: 0.4, lobes: [7, 9], lobe_tip: pointed, sinus: 0.2, color: yellow-green, underside: [green, hairy], autumn: yellow}
    flower: {size_in: 0.65, count: 8, eye: cream}
    fruit: {color: [red, orange, yellow], size_in: 0.4, count: 6}
    account:
      look_for: A very thorny northern shrub with roundish, shallowly lobed leaves whose teeth end in tiny dark glands.
      description: The hardiest and most widespread of the red-fruited hawthorns, and the usual one in the wooded draws of the northern plains. Its close, crooked branching makes safe nest sites for thrashers, magpies and shrikes.
      size: Usually 5 to 12 ft tall, occasionally a 20 ft tree.
      leaves: Alternate, firm and 1 to 3½ in long, almost as wide, with three or four small pointed lobes on each side and a broadly tapered base. The stalk is half the length of the blade and often carries a few glands near the top. Fall color is yellow, or purplish on parched ground.
      flowers: White and about ⅔ in wide, typically with 10 ivory anthers, in tight, hairy-stalked clusters of 5 to 10 in May and June.
      fruit: Round and about ⅜ in across, passing through golden orange to deep red by September. A few plants stay yellow-fruited.
      bark: Gray-brown to dark reddish, in small scales.
      twigs: Set with many shiny, blackish, nearly straight thorns 1 to 3 in long. Winter buds are round, glossy and dark red.
      habitat: Rocky pastures, stream banks, coulees and the edges of aspen groves.
    similar:
      Crataegus succulenta: Leaves are less lobed, with deeply sunken veins and no glands on the stalk.
      Crataegus douglasii: Thorns are 1 in long or less, and the fruit is black.
      Crataegus macrosperma: Thin leaves are rounded or squared at the base, and the anthers are red-purple.
  - id: 775
    latin: Crataegus coccinea
    name: Scarlet hawthorn
    other_names: [Scarlet haw]
    synonyms: [Crataegus pedicellata, Crataegus pringlei]
    states: CT DE IL IN KY MA MD ME MI MN NC NH NJ NY OH PA RI VA VT WI WV
    frequency: occasional
    plant: {form: round, height_ft: [15, 35], spread: 0.95}
    leaf: {type: [pinnate-lobed, simple], length_in: [1.25, 3.5], outline: [ovate, round], ratio: 1.2, margin: [double, toothed], tip: acute, base: round, stalk: 0.45, lobes: [7, 11], lobe_tip: pointed, sinus: 0.18, underside: green, autumn: orange}
    flower: {size_in: 0.75, count: 10, eye: pink}
    fruit: {color: red, size_in: 0.5, ratio: 1.15, count: 6, posture: hanging}
    account:
      look_for: Broad, thin leaves edged with many small sharp lobes, and drooping bunches of bright red, slightly oblong fruit.
      description: One of the larger hawthorns of the Northeast and the lower Great Lakes, often left standing in old pastures because cattle will not touch it. It has a short trunk and a full, rounded head of crooked branches. Robins and ruffed grouse take the fruit, which softens and falls early in autumn.
      size: Commonly 15 to 25 ft tall, reaching 35 ft, with a trunk up to 1 ft thick.
      leaves: Alternate, egg-shaped and 1¼ to 3½ in long, with three to five shallow, toothed lobes on a side and a rounded base. They are slightly rough above when young and nearly hairless by summer.
      flowers: White and ¾ in wide, usually with 10 or fewer rose-colored anthers, in loose, lightly hairy clusters in May.
      fruit: Glossy scarlet and about ½ in long, topped by jagged sepals and holding four or five stones.
      bark: Grayish brown, separating into narrow, flaky plates.
      twigs: Shiny brown and somewhat zigzag, with stout thorns 1 to 2 in long and round red buds.
      habitat: Abandoned farmland, hedgerows, stream banks and young woods, favoring limy soil.
    similar:
      Crataegus mollis: Leaves and their stalks are densely downy, and the anthers are cream.
      Crataegus macrosperma: Smaller in leaf and flower, with hairless flower stalks and smooth-edged sepals.
  - id: 776
    latin: Crataegus crus-galli
    name: Cockspur hawthorn
    other_names: [Cockspur thorn, Newcastle thorn]
    synonyms: [Crataegus pyracanthoides, Crataegus canbyi]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD MI MN MO MS NC NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {form: spreading, height_ft: [15, 35], spread: 1.2, density: dense, details: layered}
    leaf: {type: simple, length_in: [1, 3], outline: [obovate, oblanceolate, elliptic], ratio: 2.1, margin: [fine, toothed], tip: [round, acute], veins: looping, stalk: 0.12, color: dark, underside: green, autumn: red, details: glossy}
    flower: {size_in: 0.6, count: 12}
    fruit: {color: [red, green], size_in: 0.42, count: 6, posture: hanging}
    bark: {color: gray, details: thorns}
    account:
      look_for: Very glossy, unlobed, spoon-shaped leaves and long, slender thorns on wide, level branches.
      description: The easiest of the eastern hawthorns to name, with foliage that shines as if varnished. Open-grown trees are broader than tall, flat-topped and branched nearly to the ground. Settlers planted it as a stock-proof hedge, and a thornless form now lines many streets and parking lots.
      size: Usually 15 to 25 ft tall, at most 35 ft, on a short trunk up to 1 ft through.
      leaves: Alternate, leathery, hairless and 1 to 3 in long, sharply toothed around the tip and smooth along the tapering base. They turn orange, scarlet or bronze late in fall.
      flowers: White, a little over ½ in wide and rank-smelling, in smooth-stalked clusters from April in the South to June in the North.
      fruit: Dull red or greenish, hard and nearly ½ in wide, with one to three stones. It often hangs into midwinter.
      bark: Gray and finely scaly, frequently sprouting branched thorns from the trunk.
      twigs: Rigid and smooth, armed with straight or gently curved thorns 1½ to 4 in long.
      habitat: Pastures, fencerows, limestone glades and open woods, on both dry and low ground.
    similar:
      Crataegus punctata: Leaves are dull, with deeply sunken veins, and the fruit is larger.
      Crataegus berberifolia: Young twigs and leaf undersides are downy.
      Viburnum prunifolium: Leaves and stiff side twigs are opposite, and the fruit is blue-black.
  - id: 777
    latin: Crataegus douglasii
    name: Black hawthorn
    other_names: [Douglas hawthorn, Western thornapple]
    states: CA ID MI MN MT ND NV OR SD WA WI WY
    frequency: common
    plant: {form: round, height_ft: [6, 35], spread: 0.9, stems: 3, density: dense}
    leaf: {type: [simple, pinnate-lobed], length_in: [1, 4], outline: [obovate, elliptic, ovate], ratio: 1.45, margin: [double, toothed], tip: [acute, round], stalk: 0.22, lobes: [5, 9], lobe_tip: pointed, sinus: 0.15, color: dark, underside: green, autumn: red, details: glossy}
    flower: {size_in: 0.55, count: 12, eye: pink}
    fruit: {color: [black, purple, wine], size_in: 0.38, count: 7, posture: hanging}
    account:
      look_for: Black fruit, short stout thorns, and leaves that are raggedly toothed or lobed across the broad tip.
      description: The common native hawthorn of the Pacific Northwest and northern Rockies, with an outpost far to the east around Lake Superior. It forms dense bands along creeks in otherwise open country, where magpies build their domed nests in it. Grouse, solitaires and bears feed on the fruit.
      size: A thicket-forming shrub or small tree, 6 to 20 ft tall and sometimes 35 ft.
      leaves: Alternate, 1 to 4 in long and somewhat leathery, finely toothed along the wedge-shaped base and more coarsely cut above. They are dark and lustrous in summer and red in fall.
      flowers: White, cupped and about ½ in wide, with 10 pink anthers and a fishy odor, in May and June.
      fruit: About ⅜ in across, wine red in July and purple-black by August, soon withering on the stalk.
      bark: Gray-brown, smooth on young stems and rough and scaly on old ones.
      twigs: Polished red-brown, with straight or slightly bent thorns ½ to 1 in long.
      habitat: Stream banks, meadow edges, canyon bottoms and rocky lakeshores, up to about 6,500 ft.
    similar:
      Crataegus rivularis: Leaves are unlobed and twice as long as wide, and the thorns are thinner.
      Crataegus chrysocarpa: Fruit is red, and the thorns are up to 2½ in long.
      Malus fusca: Has sharp spur shoots instead of true thorns, and oblong yellow to red apples.
  - id: 778
    latin: Crataegus intricata
    name: Copenhagen hawthorn
    other_names: [Thicket hawthorn, Entangled hawthorn, Biltmore hawthorn]
    synonyms: [Crataegus biltmoreana, Crataegus boyntonii, Crataegus foetida]
    states: AL AR CT DC DE GA IL IN KY MA MD MI MO MS NC NH NJ NY OH OK PA RI SC TN VA VT WI WV
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 20], spread: 1, thorns: sometimes, details: crooked}
    leaf: {type: [pinnate-lobed, simple], length_in: [1.25, 2.75], outline: [ovate, elliptic], ratio: 1.35, margin: [double, toothed], tip: acute, stalk: 0.4, lobes: [7, 9], lobe_tip: pointed, sinus: 0.2, underside: [green, hairy], autumn: orange}
    flower: {size_in: 0.7, count: 5, eye: cream}
    fruit: {color: [orange, red-brown, green, yellow, red], size_in: 0.42, count: 3}
    bark: {color: gray}
    account:
      look_for: A shrubby upland hawthorn with dark, bead-like glands on its leafstalks and a few bronze or russet fruits.
      description: An irregular, twiggy bush of dry Appalachian and Ozark woods. Though wholly American, it was first described from a plant growing in the botanical garden at Copenhagen. Its many local forms were once given names of their own.
      size: Most are 3 to 10 ft tall; a few make 20 ft trees.
      leaves: Alternate, oval and 1¼ to 2¾ in long, with three or four short, sharp lobes on each side and gland-tipped lower teeth.
      flowers: White and nearly ¾ in wide, with 10 cream or pink anthers, three to seven together among sticky little bracts in April or May.
      fruit: Hard, under ½ in wide and greenish, yellow or ruddy orange in October, with the sepals raised on a collar.
      bark: Gray, becoming rough and scaly near the base.
      twigs: Thin and crooked, with slender thorns 1 to 2 in long.
      habitat: Rocky oak woods, bluffs, barrens and worn-out fields.
    similar:
      Crataegus pruinosa: Leaves are bluish, flowers have about 20 stamens, and the fruit is waxy.
      Crataegus macrosperma: Leafstalks have few glands or none, and the fruit is soft and bright red.
  - id: 779
    latin: Crataegus macrosperma
    name: Bigfruit hawthorn
    other_names: [Large-seeded hawthorn, Variable hawthorn, Eastern hawthorn]
    synonyms: [Crataegus roanensis]
    states: AL AR CT DE GA IL IN KY MA MD ME MI MN NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {form: irregular, height_ft: [10, 25], spread: 0.85, stems: 3}
    leaf: {type: [pinnate-lobed, simple], length_in: [1.25, 3], outline: [ovate, triangle], ratio: 1.25, margin: [double, toothed], tip: [acute, taper], base: round, stalk: 0.45, lobes: [7, 13], lobe_tip: pointed, sinus: 0.26, underside: green, autumn: yellow}
    flower: {size_in: 0.6, count: 8, eye: magenta}
    fruit: {color: red, size_in: 0.48, ratio: 1.25, count: 5, posture: hanging}
    account:
      look_for: Thin, egg-shaped leaves with about five sharp, outward-flaring lobes on each side, and soft, oblong red fruit.
      description: Among the most frequent hawthorns of New England hill farms and Appalachian balds, usually growing as a clump of several angular trunks. The name misleads, since neither fruit nor seed is unusually big. It blooms early for a hawthorn and hangs on for years after forest closes over a field.
      size: From 10 to 25 ft tall, with trunks seldom more than 6 in thick.
      leaves: Alternate, slender-stalked and 1¼ to 3 in long, rounded or squared at the base, with three to six lobes a side. They unfold bronze, with short flat hairs on top, and become smooth and green.
      flowers: White and a little over ½ in wide, with only 5 to 10 red-purple anthers, on hairless stalks in late April or May.
      fruit: Bright red and about ½ in long, with soft flesh around three to five stones, dropping in September and October.
      bark: Pale gray-brown, lifting in narrow, loose strips.
      twigs: Hairless and chestnut brown, with stout, slightly curved thorns 1 to 2½ in long.
      habitat: Stony pastures, thickets, ridgetops and open woods, climbing to about 6,000 ft in the South.
    similar:
      Crataegus coccinea: Leaves and flowers are larger, with hairy flower stalks and jagged sepals.
      Crataegus pruinosa: Firm leaves are blue-green, and the hard fruit has a waxy coat.
  - id: 780
    latin: Crataegus marshallii
    name: Parsley hawthorn
    other_names: [Parsley haw]
    synonyms: [Crataegus apiifolia]
    states: AL AR FL GA IL KY LA MO MS NC OK SC TN TX VA
    frequency: common
    plant: {form: irregular, height_ft: [8, 25], spread: 0.85, density: sparse, thorns: sometimes}
    leaf: {type: [pinnate-lobed, palmate-lobed], length_in: [0.75, 2], outline: [triangle, ovate], ratio: 1, margin: [toothed, double], tip: acute, base: flat, stalk: 0.8, lobes: [5, 7], lobe_tip: pointed, sinus: 0.7, color: light, underside: [green, hairy], autumn: red}
    flower: {size_in: 0.6, count: 7, eye: red}
    fruit: {color: red, size_in: 0.3, ratio: 1.6, count: 5}
    bark: {type: mottled, color: gray, inner: cinnamon, twig: gray-brown}
    account:
      look_for: Small, lacy, deeply cut leaves like flat parsley, fluttering on long, thin stalks.
      description: A dainty understory tree of southern bottomlands, and one of the few hawthorns that can be named from a single leaf. Its slim, often leaning trunks carry an open crown that casts hardly any shade. In spring the red anthers make each blossom look sprinkled with pepper.
      size: Typically 8 to 20 ft tall, rarely 25 ft, with trunks only a few inches thick.
      leaves: Alternate, broadly triangular and ¾ to 2 in long, sliced most of the way to the midrib into 5 to 7 toothed lobes. Veins run to the notches as well as to the points. Fall color is orange to purplish red.
      flowers: White and a little over ½ in wide, in small, hairy-stalked clusters with the new leaves in March and April.
      fruit: Narrowly oblong, shiny scarlet and about ⅓ in long, ripening in October and lasting until songbirds find it.
      bark: Thin, smooth and gray, flaking away in patches to show tan and cinnamon.
      twigs: Downy at first and very slender, with scattered thorns about 1 in long.
      habitat: Floodplain forest, swamp edges and moist pine and hardwood slopes of the coastal plain and Piedmont.
    similar:
      Crataegus spathulata: Leaves taper narrowly to the base and have at most three blunt lobes.
      Crataegus phaenopyrum: Glossy leaves are larger and less deeply cut, and the fruit is round.
  - id: 781
    latin: Crataegus mollis
    name: Downy hawthorn
    other_names: [Red haw, Downy thorn]
    synonyms: [Crataegus arkansana, Crataegus viburnifolia]
    states: AL AR GA IA IL IN KS KY LA MI MN MO MS ND NE OH OK PA SD TN TX VA WI WV
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [12, 40], spread: 1.1, thorns: sometimes}
    leaf: {type: [pinnate-lobed, simple], length_in: [1.5, 5], outline: [ovate, triangle], ratio: 1.12, margin: [double, coarse, toothed], tip: acute, base: flat, stalk: 0.4, lobes: [5, 11], lobe_tip: pointed, sinus: 0.22, color: yellow-green, underside: hairy, autumn: yellow}
    flower: {size_in: 0.95, count: 9, eye: cream}
    fruit: {color: red, size_in: 0.7, count: 4, posture: hanging}
    bark: {twig: gray}
    account:
      look_for: Big, broad, shallowly lobed leaves that are soft with down beneath, and red fruit like small crab apples.
      description: The familiar red haw of the Midwest is among the largest of its kind, with a stout trunk and a wide, silvery gray head of branches. It is the first hawthorn there to flower and the first to ripen. Rust and leaf blight often leave it nearly bare by September.
      size: About 12 to 40 ft tall and as wide, with a trunk up to 18 in thick.
      leaves: Alternate, 1½ to 5 in long and nearly as broad, squared at the base, with two to five toothed lobes on each side. They open white-woolly and stay hairy on the veins and stalk.
      flowers: White and almost 1 in wide, with about 20 cream anthers, in woolly clusters in April or early May.
      fruit: Scarlet, ½ to nearly 1 in across and slightly fuzzy at the ends, littering the ground in late August and September.
      bark: Brownish gray, split by shallow furrows into flaky plates.
      twigs: Hairy when young and ashy later. Thorns are 1 to 2½ in long, but some trees have hardly any.
      habitat: River bottoms, pastures and woodland borders on rich, limy soil.
    similar:
      Crataegus coccinea: Leaves are nearly hairless by summer, and the anthers are pink.
      Malus ioensis: Has pink flowers, green apples, and leafy spurs instead of smooth thorns.
  - id: 782
    latin: Crataegus opaca
    name: Western mayhaw
    other_names: [Riverflat hawthorn, Mayhaw]
    states: AL AR FL LA MS TX
    frequency: occasional
    plant: {form: oval, height_ft: [12, 35], spread: 0.75, thorns: sometimes}
    leaf: {type: simple, length_in: [1.75, 3], outline: [elliptic, oblong, lance], ratio: 2.4, margin: [scalloped, fine, wavy], tip: [acute, round], stalk: 0.1, color: dark, underside: [rusty, hairy], autumn: yellow}
    flower: {color: [white, pink], size_in: 1, cluster: umbel, count: 4, eye: red, details: bare-twig}
    fruit: {color: red, size_in: 0.6, cluster: umbel, count: 3}
    bark: {inner: red-brown}
    account:
      look_for: Long, narrow, unlobed leaves with rusty hair on the veins beneath, and red fruit in spring.
      description: The mayhaw of Louisiana and the Big Thicket blooms over dark floodwater while the swamp is still leafless. It has a taller, cleaner trunk than most hawthorns, and spring floods carry off its buoyant fruit.
      size: A narrow-crowned tree 12 to 30 ft tall, occasionally 35 ft.
      leaves: Dull dark green, 1¾ to 3 in long and widest near the middle, with faintly scalloped or wavy edges and many side veins.
      flowers: About 1 in wide, white or tinged pink, with rose-red anthers, in small bunches in February and March.
      fruit: Cranberry red and ½ to ¾ in across, falling from late April through May.
      bark: Gray-brown, scaling off to expose a redder layer, and dark and deeply fissured on old trunks.
      twigs: Rusty-woolly at first, with few stout thorns about 1 in long.
      habitat: Sloughs, river flats and ponded depressions in the pinewoods.
    similar:
      Crataegus aestivalis: Leaves are shorter, glossy and widest near the tip.
      Crataegus viridis: Leaves are sharply toothed and nearly hairless, and the pea-sized fruit ripens in fall.
  - id: 783
    latin: Crataegus phaenopyrum
    name: Washington hawthorn
    other_names: [Washington thorn]
    synonyms: [Crataegus cordata, Crataegus youngii]
    states: AL AR DC DE FL GA IL IN KY LA MD MO MS NC OH PA SC TN VA WV
    frequency: occasional
    plant: {form: oval, height_ft: [15, 35], spread: 0.8, density: dense}
    leaf: {type: [pinnate-lobed, palmate-lobed, simple], length_in: [1, 3], outline: [triangle, ovate], ratio: 1.15, margin: [toothed, double], tip: [acute, taper], base: flat, stalk: 0.5, lobes: [3, 5], lobe_tip: pointed, sinus: 0.4, color: dark, underside: [green, pale], autumn: red, details: glossy}
    flower: {size_in: 0.45, count: 24, eye: cream}
    fruit: {color: [red, orange], size_in: 0.23, count: 18}
    bark: {relief: fine, details: thorns}
    account:
      look_for: Glossy triangular leaves like a small red maple's, but alternate, with masses of tiny, shiny red fruit.
      description: A neat, upright hawthorn that took its name from Washington, DC, where it was raised for hedges around 1800. It is scattered and rather uncommon in the wild, but so widely planted that birds have sown it well north of its natural range. Cedar waxwings and robins clear the branches in late winter.
      size: Usually 15 to 30 ft tall, occasionally 35 ft, with a dense, egg-shaped crown.
      leaves: Hairless, 1 to 3 in long and squared or heart-shaped at the base, with 3 or 5 toothed lobes, the middle one much the longest. They open reddish and end the year scarlet or purple.
      flowers: White and under ½ in wide, with pale yellow anthers, in crowded clusters in late May and June, after other hawthorns.
      fruit: Round, lacquer red and about ¼ in wide, coloring in October and staying bright for months.
      bark: Light gray-brown and thin, in narrow scales, sometimes bearing branched thorns.
      twigs: Fine, shiny brown and zigzag, with needle-sharp thorns 1 to 3 in long.
      habitat: Low woods, stream banks, thickets and old fields.
    similar:
      Acer rubrum: Leaves are opposite, and the twigs have no thorns.
      Crataegus marshallii: Smaller leaves are cut almost to the midrib, and the fruit is oblong.
      Crataegus viridis: Leaves taper at the base and are only slightly lobed.
  - id: 784
    latin: Crataegus pruinosa
    name: Frosted hawthorn
    other_names: [Waxyfruit hawthorn]
    synonyms: [Crataegus rugosa, Crataegus dissona, Crataegus mackenziei]
    states: AR CT DE GA IA IL IN KS KY LA MA MD ME MI MO MS NC NH NJ NY OH OK PA RI TN VA VT WI WV
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 23], spread: 0.9, density: dense}
    leaf: {type: [pinnate-lobed, simple], length_in: [1.25, 2.5], outline: [ovate, triangle], ratio: 1.25, margin: [double, toothed], tip: acute, base: round, stalk: 0.5, lobes: [7, 9], lobe_tip: pointed, sinus: 0.18, color: blue-green, underside: [green, pale], autumn: orange}
    flower: {size_in: 0.8, count: 7, eye: pink}
    fruit: {color: [wine, green, pink, red], size_in: 0.5, count: 4, details: [crown, bloom]}
    bark: {color: gray}
    account:
      look_for: Hairless blue-green leaves and hard, pinkish fruit dusted with wax, its sepals raised on a short neck.
      description: A stiff, intricately branched hawthorn of dry hillsides, smooth in every part. The fruit stays apple green long after that of its neighbors has reddened, and the pale coating that gives the frosted look rubs off under a thumb.
      size: A large shrub or bushy tree, 6 to 23 ft tall, with a wide, uneven crown and a trunk no more than about 8 in thick.
      leaves: Alternate, firm and 1¼ to 2½ in long, broadest near the base, with three or four pairs of shallow, pointed lobes. The edges are doubly toothed, and the thin, often red stalks can be 2 in long. New growth is reddish.
      flowers: White and over ¾ in wide, usually with 20 pink or cream anthers, in few-flowered clusters in May.
      fruit: Slightly angular, dry and ½ in across, turning dull pink to purplish red in October.
      bark: Gray, in thin, narrow plates on the trunk, but smoother and sometimes waxy-looking on the limbs.
      twigs: Dark red-brown and usually crooked, with plenty of slim, nearly straight thorns 1 to 2½ in long.
      habitat: Rocky open woods, overgrown pastures, streamsides and sunny roadside banks.
    similar:
      Crataegus macrosperma: Young leaves are rough-hairy on top, and the fruit is soft and bright red.
      Crataegus intricata: Leafstalks are beaded with glands, and flowers have 10 stamens.
  - id: 785
    latin: Crataegus punctata
    name: Dotted hawthorn
    other_names: [White haw, Dotted thorn]
    states: CT DE GA IA IL IN KY MA MD ME MI MN MO NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {form: flat-topped, height_ft: [15, 35], spread: 1.25, details: layered}
    leaf: {type: [simple, pinnate-lobed], length_in: [1, 3], outline: [obovate, wedge], ratio: 1.65, margin: [double, toothed], tip: [round, acute], stalk: 0.2, lobes: [5, 9], lobe_tip: pointed, sinus: 0.1, color: gray-green, underside: [hairy, green], autumn: orange}
    flower: {size_in: 0.7, count: 14}
    fruit: {color: [red, yellow], size_in: 0.6, count: 5, posture: hanging}
    bark: {color: gray, twig: light-gray, details: thorns}
    account:
      look_for: Dull, wedge-based leaves ribbed with sunken parallel veins, on pale gray branches held in flat layers.
      description: A wide, table-topped little tree that can take over whole pastures in the Northeast and Great Lakes states. In winter its ashy, horizontal limbs make a grove look like low-lying smoke. Trees with red fruit and trees with yellow often grow side by side, and deer gather under both.
      size: Mostly 15 to 25 ft tall, up to 35 ft, and often broader than high.
      leaves: Alternate, 1 to 3 in long and widest beyond the middle, where they are doubly toothed or barely lobed. The base narrows into a winged stalk, and the veins are hairy beneath.
      flowers: White and nearly ¾ in wide, with about 20 pink or yellow anthers, in abundant downy clusters in May and early June.
      fruit: Dull red or golden, ½ to ¾ in across and speckled with pale dots, falling in September and October.
      bark: Gray and fissured into long scales, commonly with clumps of branched thorns on the trunk.
      twigs: Stout and light gray, with straight gray thorns 1 to 3 in long.
      habitat: Old fields, floodplain terraces and rocky woodland edges, especially on limestone.
    similar:
      Crataegus crus-galli: Leaves are glossy and smooth, with veins that are not sunken.
      Crataegus succulenta: Twigs and thorns are dark and shiny, and the glossy fruit is smaller.
  - id: 786
    latin: Crataegus rivularis
    name: River hawthorn
    synonyms: [Crataegus douglasii var. rivularis]
    states: AZ CO ID NM NV UT WY
    frequency: occasional
    plant: {habit: [shrub, tree], form: thicket, height_ft: [8, 20], spread: 0.9}
    leaf: {type: simple, length_in: [1.25, 3.25], outline: [elliptic, lance], ratio: 2.2, margin: [toothed, fine, double], tip: [acute, taper], stalk: 0.25, underside: green, autumn: orange, details: glossy}
    flower: {size_in: 0.6, count: 9, eye: pink}
    fruit: {color: [black, wine], size_in: 0.4, count: 6, posture: hanging}
    bark: {type: lenticelled, color: red-brown}
    account:
      look_for: Narrow, unlobed, toothed leaves, thin black thorns and dark fruit along an intermountain stream.
      description: The usual hawthorn of valley bottoms in Utah, western Colorado and southern Idaho. It suckers into tall thickets among cottonwoods and willows, and without its thorns could pass for a cherry.
      size: Erect and many-stemmed, 8 to 20 ft tall.
      leaves: Elliptic, 1¼ to 3¼ in long and at least twice as long as wide, tapering to both ends. The blade is thin, sharply toothed and hairless beneath, on a smooth stalk up to 1 in long. It has only four or five veins on each side, and the larger ones often fork.
      flowers: White and a little over ½ in across, with 10 pink or sometimes ivory anthers, in hairless clusters of 6 to 12 in May and June. The untoothed sepals narrow from a wide base to a slim point.
      fruit: Shiny and about ⅜ in wide, deepening from crimson to black in late summer.
      bark: Coppery or dark gray-brown with horizontal pores on younger trunks, gray and scaly on the oldest.
      twigs: Greenish when new, then lustrous red-purple, with rather few fine, glossy thorns, straight or slightly curved and ½ to 1½ in long.
      habitat: Riverbanks, ditches and damp canyon floors, from about 4,500 to 8,000 ft.
    similar:
      Crataegus douglasii: Leaves are broader and shallowly lobed near the tip.
      Prunus virginiana: Thornless, with flowers and fruit in long, narrow clusters.
  - id: 787
    latin: Crataegus spathulata
    name: Littlehip hawthorn
    other_names: [Pasture hawthorn, Small-fruited hawthorn]
    states: AL AR FL GA IL KY LA MO MS NC OK SC TN TX VA
    frequency: occasional
    plant: {form: spreading, height_ft: [10, 35], spread: 0.95, stems: 2, thorns: sometimes, details: layered}
    leaf: {type: [tip-lobed, simple, pinnate-lobed], length_in: [0.5, 1.5], outline: [oblanceolate, wedge, obovate], ratio: 2.1, margin: [scalloped, toothed], tip: [round, acute], veins: faint, stalk: 0.1, lobes: [3, 3], lobe_tip: round, sinus: 0.3, color: blue-green, underside: green, autumn: orange, details: glossy}
    flower: {size_in: 0.38, count: 20, eye: yellow}
    fruit: {color: red, size_in: 0.2, count: 12}
    bark: {type: mottled, color: tan, inner: orange}
    account:
      look_for: Tiny spatula-shaped leaves, many with three blunt lobes at the tip, above a smooth trunk mottled orange and gray.
      description: A fine-textured southern hawthorn whose bark is as handsome as a crape myrtle's. The branches spread in flat sprays, lined so evenly with small leaves that they can look like fronds. It holds its foliage late into fall, and its fruit is about the smallest of any hawthorn.
      size: Ordinarily 10 to 20 ft tall, now and then 35 ft, on one or more sinewy trunks.
      leaves: Alternate, firm, bluish green and ½ to 1½ in long, narrowing gradually into a winged stalk. Those on flowering spurs are merely scalloped, while those on long shoots are deeply cleft.
      flowers: White and only ⅜ in wide, with pale yellow anthers, packed in tight, hairless clusters in April and May.
      fruit: Bright red beads under ¼ in across, ripening from September onward and hanging into winter.
      bark: Shed in thin flakes that leave patches of cream, tan and orange-brown.
      twigs: Red-brown and slightly zigzag, with sparse straight thorns up to 1½ in long.
      habitat: Bottomland edges, clay pastures, fencerows and rocky woods, often on limy soil.
    similar:
      Crataegus marshallii: Leaves are as wide as long, lacy and long-stalked.
      Crataegus viridis: Bark is similar, but the leaves are larger, pointed and distinctly stalked.
  - id: 788
    latin: Crataegus succulenta
    name: Fleshy hawthorn
    other_names: [Succulent hawthorn, Long-spined hawthorn]
    synonyms: [Crataegus macracantha, Crataegus neofluvialis]
    states: AR AZ CO CT GA IA ID IL IN KS KY MA MD ME MI MN MO MT NC ND NE NH NJ NM NY OH OR PA RI SD TN UT VA VT WA WI WV WY
    frequency: occasional
    plant: {form: round, height_ft: [8, 25], spread: 1, stems: 3, density: dense}
    leaf: {type: [simple, pinnate-lobed], length_in: [1.5, 3], outline: [elliptic, diamond, obovate], ratio: 1.35, margin: [double, toothed], tip: acute, stalk: 0.25, lobes: [7, 11], lobe_tip: pointed, sinus: 0.12, color: dark, underside: [hairy, green], autumn: wine, details: glossy}
    flower: {size_in: 0.6, count: 18}
    fruit: {color: red, size_in: 0.4, count: 10, posture: hanging}
    bark: {twig: dark-brown}
    account:
      look_for: Very long, glossy, blackish thorns, leathery leaves with sunken veins, and bunches of shining red fruit.
      description: No hawthorn is better armed or ranges more widely, from New England across the plains to Rocky Mountain canyons. It grows as a dense, several-trunked clump with ascending branches. In spring the expanding bud scales are a conspicuous coral red. Plants with 10 stamens instead of 20 are often separated as large-thorn hawthorn.
      size: From 8 to 20 ft tall, infrequently 25 ft, with trunks to 6 in thick.
      leaves: Alternate, broadly elliptic and 1½ to 3 in long, with small, shallow lobes only beyond the middle. They are dark and lustrous above, often with fine hairs along the veins below.
      flowers: White and a little over ½ in wide, backed by jagged, glandular sepals, in full clusters in late May and June.
      fruit: Round and about ⅜ in across, turning soft and juicy in September. Each stone has a deep hollow on its inner side.
      bark: Gray-brown, cracking into small oblong scales. Old trunks usually bear branched thorns.
      twigs: Hairless and dark purplish brown, with stout, slightly curved thorns 1½ to 3½ in long.
      habitat: Rocky pastures, bluffs, woodland margins and foothill gulches.
    similar:
      Crataegus calpodendron: Nearly thornless, with dull leaves, woolly young twigs and pear-shaped fruit.
      Crataegus chrysocarpa: Rounder leaves are more plainly lobed, with gland-tipped teeth.
  - id: 789
    latin: Crataegus uniflora
    name: Dwarf hawthorn
    other_names: [One-flowered hawthorn, Oneflower hawthorn]
    states: AL AR DC DE FL GA KY LA MD MO MS NC NJ NY OH OK PA SC TN TX VA WV
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [2, 12], spread: 1.1, density: sparse, details: crooked}
    leaf: {type: simple, length_in: [0.6, 1.5], outline: [obovate, elliptic], ratio: 1.6, margin: [scalloped, toothed], tip: [round, acute], stalk: 0.08, color: dark, underside: hairy, autumn: orange, details: glossy}
    flower: {size_in: 0.6, cluster: single, eye: cream}
    fruit: {color: [yellow-green, yellow, red], size_in: 0.45, cluster: single, details: [crown, hairy]}
    bark: {color: gray, relief: fine}
    account:
      look_for: A waist-high hawthorn with needle-thin thorns and solitary flowers or fruits crowned by long, toothed sepals.
      description: The smallest of the widespread hawthorns, scattered through dry pinelands from Long Island to eastern Texas. It seldom forms thickets, and its wiry frame is easy to miss among the blueberries and oak sprouts until a thorn catches a sleeve.
      size: Usually 2 to 6 ft tall, exceptionally 12 ft, with crooked, spreading branches. In northern Florida it can become a little tree.
      leaves: Alternate, almost stalkless and a little over ½ to 1½ in long, with blunt teeth around a rounded tip. They are shiny but rough above and hairy beneath, especially on the veins, and turn orange or red in fall.
      flowers: White, just over ½ in wide and borne singly or rarely in twos or threes on woolly stalks, in April and May.
      fruit: Fuzzy, nearly ½ in across and greenish yellow to dull red when ripe in early fall.
      bark: Gray and slightly scaly on thin stems.
      twigs: Zigzag, reddish brown and densely hairy when new, graying later, with straight thorns ¾ to 3 in long.
      habitat: Sandhills, pine barrens, rocky woods, outcrops, open fields and dry roadbanks.
    similar:
      Crataegus berberifolia: A tree with clustered flowers and short, plain sepals.
      Crataegus spathulata: Hairless, with many three-lobed leaves and clusters of tiny red fruit.
  - id: 790
    latin: Crataegus viridis
    name: Green hawthorn
    other_names: [Southern hawthorn, Green haw]
    synonyms: [Crataegus glabriuscula, Crataegus arborescens]
    states: AL AR DE FL GA IL IN KS KY LA MD MO MS NC OK PA SC TN TX VA WV
    frequency: common
    plant: {habit: [tree, shrub], form: vase, height_ft: [16, 50], spread: 0.9, thorns: sometimes}
    leaf: {type: [simple, pinnate-lobed], length_in: [1, 2.75], outline: [elliptic, diamond, ovate], ratio: 1.7, margin: [toothed, double], tip: acute, stalk: 0.35, lobes: [3, 7], lobe_tip: pointed, sinus: 0.2, underside: green, autumn: red, details: glossy}
    flower: {size_in: 0.55, count: 16, eye: cream}
    fruit: {color: [red, orange], size_in: 0.27, count: 12, posture: hanging}
    bark: {type: mottled, color: light-gray, inner: cinnamon, twig: gray, details: fluted}
    account:
      look_for: A nearly thornless swamp hawthorn with pale bark flaking over cinnamon, and drooping clusters of small orange-red fruit.
      description: The common hawthorn of southern river bottoms, where it tolerates weeks of flooding beneath oaks and sugarberries. It becomes a true tree, with a tall, often fluted trunk and a broad crown. The widely planted Winter King hawthorn is a selection of it, chosen for heavy, lasting fruit.
      size: Generally 16 to 35 ft tall, reaching 50 ft, with a trunk as much as 18 in thick.
      leaves: Alternate, thin and 1 to 2¾ in long, oval to diamond-shaped and toothed above the tapered base, sometimes with a few short lobes. White tufts sit in the vein angles beneath.
      flowers: White and about ½ in wide, with 20 ivory anthers, in many smooth-stalked clusters from March to May.
      fruit: Pea-sized, about ¼ in across and usually five-stoned, coloring in October and often persisting through winter.
      bark: Light gray, peeling in thin plates from an orange-brown inner layer.
      twigs: Slender and silvery gray, with only an occasional thorn up to 1½ in long.
      habitat: Floodplain forests, slough margins and low, wet clay flats.
    similar:
      Crataegus phaenopyrum: Very thorny, with triangular leaves that are squared at the base.
      Crataegus opaca: Leaves are rusty-hairy beneath, and the large fruit ripens in spring.
      Ilex decidua: Leaves have low, rounded teeth, and the red berries sit on very short stalks.
