shared:
  leaf: {type: palmate-lobed, arrangement: opposite, persistence: deciduous, outline: round, base: heart, veins: palmate, lobe_tip: pointed}
  fruit: {type: paired-samara, posture: hanging}
species:
  - id: 920
    latin: Acer circinatum
    name: Vine maple
    states: CA OR WA
    frequency: common
    plant: {habit: [shrub, tree], form: arching, height_ft: [10, 35], spread: 1.2, stems: 5, details: [crooked, layered]}
    leaf: {length_in: [2, 5], ratio: 0.95, margin: [double, toothed, fine], stalk: 0.45, lobes: [7, 11], sinus: 0.35, color: light, underside: [green, hairy], autumn: red}
    flower: {color: [wine, red, white], type: star, size_in: 0.4, cluster: umbel, petals: 5, count: 6, eye: white, posture: hanging}
    fruit: {color: [red, brown, green], size_in: 1.1, wing_angle: 175, cluster: umbel, count: 3}
    bark: {type: smooth, color: green, twig: red}
    account:
      look_for: Nearly circular leaves with 7 to 9 short, pointed lobes, on leaning green stems in the shade of conifers.
      description: The graceful understory maple of the Pacific Northwest. In deep forest its stems sprawl, arch over and root where they touch the ground, making mossy tangles. In the open it is an upright clump, and its fall color is far brighter.
      size: Usually 10 to 25 ft tall, rarely 35 ft, with several stems up to 8 in thick.
      leaves: Opposite, thin and 2 to 5 in across, with 7, 9 or occasionally 11 sharply toothed lobes spread like a fan. They turn scarlet in sun and pale yellow in shade.
      flowers: Under ½ in wide, with wine-red sepals around small white petals, in nodding clusters from April to June.
      fruit: Pairs of winged seeds, each about 1 in long, spread in almost a straight line and bright red in summer.
      bark: Thin, smooth and pale green, browning on old or sunlit stems.
      twigs: Slender, green to red, usually ending in two buds side by side.
      habitat: Moist conifer forest, stream banks, avalanche tracks and lava fields, from the coast to about 5,500 ft in the Cascades.
    similar:
      Acer glabrum: Leaves have only 3 to 5 lobes, and the seed wings form a narrow V.
      Acer macrophyllum: Leaves are at least 6 in wide, with five deep lobes and milky sap in the stalk.
  - id: 921
    latin: Acer floridanum
    name: Florida maple
    other_names: [Southern sugar maple, Hammock maple]
    synonyms: [Acer barbatum, Acer saccharum subsp. floridanum]
    states: AL AR FL GA KY LA MO MS NC OK SC TN TX VA
    frequency: occasional
    plant: {habit: tree, form: oval, height_ft: [30, 80], spread: 0.65}
    leaf: {length_in: [1.5, 4], ratio: 0.95, margin: [entire, wavy, coarse], stalk: 0.75, lobes: [3, 5], lobe_tip: [round, pointed], sinus: 0.4, color: green, underside: [pale, hairy], autumn: yellow}
    flower: {color: [yellow-green, yellow]}
    fruit: {color: [brown, green], size_in: 0.9, wing_angle: 65, cluster: umbel, count: 3}
    bark: {type: smooth, color: light-gray, twig: red-brown}
    account:
      look_for: Small sugar maple leaves with blunt, squarish lobes and whitish, downy undersides, on a single pale trunk.
      description: The sugar maple of the Piedmont and Coastal Plain, smaller in every part than its northern relative and often treated as a race of it. It mostly stands below a canopy of oaks and beech. It colors late, and young trees keep their dead tan leaves well into winter.
      size: Usually 30 to 60 ft tall, occasionally 80 ft, with a trunk up to 2 ft thick.
      leaves: Opposite, 1½ to 4 in long, with 3 to 5 lobes that are often widest toward their ends. The edges are smooth apart from a few blunt teeth. They turn yellow or soft orange in November.
      flowers: Little greenish yellow bells dangling on threadlike stalks as the leaves open in March or April.
      fruit: Paired winged seeds, each up to 1 in long, ripening from green to brown in summer.
      bark: Light gray and nearly as smooth as beech, growing furrowed and flaky on old trunks.
      twigs: Thin, shiny and red-brown, tipped with a small, sharp brown bud.
      habitat: Rich bluffs, ravines, stream terraces and hammocks, especially over limestone or marl.
    similar:
      Acer leucoderme: Leaves are yellow-green beneath, with drawn-out drooping tips, and there are usually several trunks.
      Acer saccharum: Leaves are larger, 3 to 6 in, long-pointed and nearly hairless beneath.
      Acer rubrum: Leaves have many small teeth all along their edges.
  - id: 922
    latin: Acer glabrum
    name: Rocky Mountain maple
    other_names: [Douglas maple, Dwarf maple, Sierra maple]
    synonyms: [Acer douglasii]
    states: AZ CA CO ID MT NE NM NV OR SD UT WA WY
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 35], spread: 0.8, stems: 7}
    leaf: {type: [palmate-lobed, trifoliate], outline: [round, ovate], length_in: [1, 5], ratio: 1, margin: [double, toothed, coarse], tip: acute, stalk: 0.9, lobes: [3, 5], sinus: 0.45, color: green, underside: [pale, green], autumn: yellow, details: red-stalk}
    flower: {color: [yellow-green, green]}
    fruit: {color: [tan, red, green], size_in: 0.9, wing_angle: 50, cluster: umbel, count: 4}
    bark: {type: smooth, color: gray, twig: red}
    account:
      look_for: A tall mountain shrub with small, sharply toothed, three-lobed leaves paired on red stalks.
      description: The most widespread maple of the western mountains, usually a clump of slim stems and only in the Northwest a small tree. It sprouts quickly after fire, and elk, deer and moose browse it hard. Mites often mark the leaves with patches like crimson velvet.
      size: Usually 6 to 20 ft tall, reaching 35 ft in moist northern forests.
      leaves: Opposite, hairless and 1 to 5 in long, with 3 or 5 double-toothed lobes. Some are cut all the way into three leaflets, especially in the southern Rockies. They turn yellow, orange or red.
      flowers: Greenish yellow and about ⅓ in wide, a few to a loose cluster, opening with the leaves from April to June.
      fruit: Paired seeds with wings nearly 1 in long set in a narrow V, rosy in summer and tan by fall.
      bark: Thin, smooth and gray, sometimes tinged with red-brown.
      twigs: Hairless and dark red, or whitish in desert ranges, with blunt red buds that show two scales.
      habitat: Canyon sides, stream banks, rockslides and open conifer forest, from sea level in Washington to over 10,000 ft farther south.
    similar:
      Acer grandidentatum: The lobes have a few large, blunt teeth and are otherwise smooth-edged.
      Acer circinatum: Leaves are rounder, with 7 to 9 lobes.
      Physocarpus malvaceus: Leaves are alternate, and the bark peels in long strips.
  - id: 923
    latin: Acer grandidentatum
    name: Bigtooth maple
    other_names: [Canyon maple, Western sugar maple, Wasatch maple]
    synonyms: [Acer saccharum subsp. grandidentatum]
    states: AZ CO ID MT NM NV OK TX UT WY
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 50], spread: 0.85, stems: 2}
    leaf: {length_in: [2, 4.5], ratio: 0.9, margin: [coarse, entire, wavy], stalk: 0.65, lobes: [3, 5], lobe_tip: [round, pointed], sinus: 0.5, color: dark, underside: [hairy, pale], autumn: red}
    flower: {color: [yellow, yellow-green]}
    fruit: {color: [tan, green, pink], size_in: 1, wing_angle: 60, cluster: umbel, count: 3}
    bark: {type: scaly, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: Small, firm maple leaves with a few big blunt teeth, turning whole canyons red and orange in fall.
      description: A western cousin of the sugar maple that has adapted to dry summers. On the slopes of the Wasatch Range it makes broad thickets with Gambel oak. Farther south it survives as a tree in scattered cool canyons, among them the Lost Maples of central Texas.
      size: A shrub of 10 to 15 ft on dry slopes, or a tree up to 50 ft tall beside streams.
      leaves: Opposite, 2 to 4½ in long and as wide, with three broad main lobes and often two small ones at the base. They are dark green above, paler and finely velvety beneath.
      flowers: Yellowish and without petals, hanging in small bunches on hairy stalks in April or May.
      fruit: A U-shaped pair of winged seeds, each about 1 in long, flushed pink in summer and drying tan.
      bark: Thin and gray-brown, smooth at first and later broken into shallow scales.
      twigs: Slender and reddish, graying with age, with pointed buds of many scales.
      habitat: Moist canyons, foothills and north-facing slopes, mostly at 4,000 to 8,000 ft, and lower in Texas limestone country.
    similar:
      Acer glabrum: Leaves are hairless and edged with many small, sharp teeth.
      Platanus wrightii: Leaves are alternate and much larger, and the bark is white.
  - id: 924
    latin: Acer leucoderme
    name: Chalk maple
    other_names: [Whitebark maple, Chalkbark maple]
    synonyms: [Acer saccharum subsp. leucoderme]
    states: AL AR FL GA LA MS NC OK SC TN TX
    frequency: scarce
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 40], spread: 0.8, stems: 3}
    leaf: {length_in: [2, 3.5], ratio: 0.95, margin: [entire, coarse, wavy], stalk: 0.7, lobes: [3, 5], sinus: 0.42, color: green, underside: [hairy, green], autumn: orange, details: drooping}
    flower: {color: [yellow, yellow-green]}
    fruit: {color: [brown, red-brown, green], size_in: 0.8, wing_angle: 100, cluster: umbel, count: 3}
    bark: {type: smooth, color: light-gray, twig: red-brown}
    account:
      look_for: A small maple with several chalky pale trunks and drooping leaves that are green and velvety underneath.
      description: The smallest of the eastern sugar maples, an understory tree found in scattered colonies from the Carolina Piedmont to eastern Texas. It often forks at the ground. It is easiest to spot in late fall, and again in winter, when bleached dead leaves cling to its branches.
      size: Usually 15 to 30 ft tall, rarely 40 ft, with trunks seldom over 10 in thick.
      leaves: Opposite, 2 to 3½ in long, with 3 to 5 long-pointed lobes that have only a few blunt teeth. The yellow-green underside feels soft. Fall color runs from orange to crimson.
      flowers: Pale yellow and tiny, a few together on slender hanging stalks in April.
      fruit: Pairs of seeds with widely spread wings about ¾ in long, brown by early fall.
      bark: Smooth and chalky gray-white, darker and furrowed only at the foot of old trunks.
      twigs: Very thin, glossy and red-brown, with minute pointed buds.
      habitat: Rocky river bluffs, ravines and dry wooded slopes, often on soils rich in lime or magnesium.
    similar:
      Acer floridanum: A taller, single-trunked tree whose blunter leaves are whitish beneath.
      Acer rubrum: Leaves are saw-toothed and silvery beneath, and the buds are blunt and red.
  - id: 925
    latin: Acer macrophyllum
    name: Bigleaf maple
    other_names: [Oregon maple, Broadleaf maple]
    states: CA OR WA
    frequency: common
    plant: {habit: tree, form: spreading, height_ft: [30, 100], spread: 0.9, details: massive}
    leaf: {length_in: [6, 12], ratio: 0.95, margin: [coarse, entire, wavy], stalk: 0.95, lobes: [5, 5], lobe_tip: [pointed, round], sinus: 0.65, color: dark, underside: [green, pale], autumn: yellow, details: glossy}
    flower: {color: [yellow-green, yellow], type: cup, size_in: 0.35, cluster: raceme, petals: 5, count: 30, posture: hanging}
    fruit: {color: [tan, brown, green], size_in: 1.6, wing_angle: 65, cluster: raceme, count: 6, details: hairy}
    bark: {type: furrowed, color: gray-brown, twig: green}
    caution:
      irritant: The stiff hairs on the seeds can lodge in skin and irritate it.
    account:
      look_for: Deeply five-lobed leaves the size of dinner plates, the largest of any maple.
      description: The one big maple of the Pacific coast, with a short trunk and a wide crown of heavy limbs. In the rain forests of Washington and Oregon those limbs carry thick mats of moss and licorice fern. Cut or burned stumps send up rings of very fast-growing sprouts.
      size: Usually 30 to 70 ft tall, reaching 100 ft on river flats, with a trunk 2 to 4 ft thick.
      leaves: Opposite, 6 to 12 in long and as wide, each lobe bearing a few large blunt teeth. The long stalk leaks milky sap when broken. They turn gold or tawny orange in October.
      flowers: Fragrant and greenish yellow, crowded in thick hanging clusters 4 to 6 in long from March to May, as the leaves unfold.
      fruit: Paired seeds covered in bristly golden hairs, with wings 1½ to 2 in long set in a V.
      bark: Gray-brown and smooth on young trees, later cut into narrow ridges.
      twigs: Stout and green to reddish, with a large, blunt end bud.
      habitat: Stream banks, moist slopes and mixed forest up to about 6,000 ft, keeping to shady canyons in southern California.
    similar:
      Platanus racemosa: Leaves are alternate and fuzzy, and the bark flakes in white and tan patches.
      Acer glabrum: Leaves are under 5 in wide, with many sharp teeth.
  - id: 926
    latin: Acer negundo
    name: Boxelder
    other_names: [Ashleaf maple, Manitoba maple, Box elder]
    synonyms: [Negundo aceroides]
    states: AL AR AZ CA CO CT DC DE FL GA IA ID IL IN KS KY LA MA MD MI MN MO MS MT NC ND NE NH NJ NM NV NY OH OK PA RI SC SD TN TX UT VA VT WI WV WY
    frequency: common
    plant: {habit: tree, form: irregular, height_ft: [25, 70], spread: 0.9, stems: 2, bare_trunk: 0.2, details: crooked}
    leaf: {type: [pinnate, trifoliate], length_in: [5, 12], outline: [ovate, elliptic, lance], ratio: 1.8, margin: [coarse, toothed], tip: [taper, acute], base: round, veins: looping, lobe_tip: null, leaflets: [3, 9], leaflet_in: 3, color: light, underside: [green, hairy], autumn: yellow, details: thumbed}
    flower: {color: [yellow-green, green, pink]}
    fruit: {color: [tan, brown, green], size_in: 1.3, wing_angle: 45, cluster: raceme, count: 8}
    bark: {type: interlacing, color: gray-brown, twig: green}
    caution:
      animals: The seeds and seedlings are poisonous to horses.
    account:
      look_for: Opposite leaves of 3 to 7 jagged leaflets on green or waxy purple twigs, with chains of paired maple seeds.
      description: A maple that looks like an ash, and the widest-ranging one in North America. It grows fast and breaks easily, so most trees lean, fork low and bristle with sprouts. Seedlings with three leaflets are often taken for poison ivy. Red and black boxelder bugs gather on the female trees.
      size: Usually 25 to 50 ft tall, sometimes 70 ft, with one or more trunks up to 3 ft thick.
      leaves: Compound and 5 to 12 in long, most often with 3 or 5 light green leaflets of 2 to 4 in, and rarely as many as 9. Each has a few coarse teeth and sometimes a thumblike lobe.
      flowers: Male trees hang out pinkish, silky tassels from March to May, just before the leaves; female trees bear slim green strings.
      fruit: V-shaped pairs of winged seeds, each 1 to 1½ in long, in straw-colored chains that hang through winter.
      bark: Light gray-brown, with narrow, rounded, interlacing ridges.
      twigs: Green or purplish, often with a waxy film that rubs off. The buds are white and woolly.
      habitat: Riverbanks, floodplains and canyon bottoms, spreading to fencerows and vacant lots.
    similar:
      Toxicodendron radicans: Poison ivy has alternate leaves, always of three leaflets, and whitish berries. Do not touch it.
      Toxicodendron diversilobum: Poison oak has alternate leaves with round-lobed leaflets. Do not touch it.
      Fraxinus pennsylvanica: Leaflets are finely toothed and never lobed, the twigs are gray, and the winged seeds are single.
  - id: 927
    latin: Acer nigrum
    name: Black maple
    other_names: [Black sugar maple, Hard maple]
    synonyms: [Acer saccharum subsp. nigrum]
    states: AL AR CT DC GA IA IL IN KS KY MA MD MI MN MO NC NH NJ NY OH PA SD TN VA VT WI WV
    frequency: occasional
    plant: {habit: tree, form: oval, height_ft: [60, 100], spread: 0.65, density: dense}
    leaf: {length_in: [4, 6], ratio: 0.92, margin: [entire, wavy, coarse], stalk: 0.8, lobes: [3, 5], sinus: 0.3, color: dark, underside: [hairy, green], autumn: yellow, details: drooping}
    flower: {color: [yellow, yellow-green]}
    fruit: {color: [brown, green], size_in: 1.1, wing_angle: 50, cluster: umbel, count: 3, details: stalked}
    bark: {type: furrowed, color: dark-gray, twig: tan, relief: coarse}
    account:
      look_for: Dark, mostly three-lobed maple leaves that droop at the sides as though wilted and feel velvety beneath.
      description: A close relative of the sugar maple that stands heat and drought a little better and largely replaces it in Iowa. The two cross where they meet, so some trees fit neither name. Its heavy, limp foliage makes the crown look darker from a distance, and its lumber is sold as hard maple.
      size: Usually 60 to 80 ft tall, sometimes 100 ft, with a trunk 2 to 3 ft thick.
      leaves: Opposite, 4 to 6 in long, with 3 or sometimes 5 broad, shallow lobes and hardly any teeth. The underside is yellow-green. The downy stalk often has a pair of tiny leafy flaps (stipules) at its base.
      flowers: Yellow and bell-shaped, swinging on hairy threads 1 to 3 in long as the leaves expand in late April or May.
      fruit: Pairs of plump seeds with slightly spreading wings about 1 in long, dropping in early fall.
      bark: Dark gray to nearly black, with deep furrows and long, uneven ridges.
      twigs: Stout for a maple, dull orange-tan with warty pores, and ending in a hairy, pointed bud.
      habitat: Rich, moist woods and river terraces, most often on limy soil.
    similar:
      Acer saccharum: Leaves are flat, five-lobed and nearly hairless, with no flaps at the base of the stalk.
      Acer rubrum: The three lobes are saw-toothed and whitish beneath.
  - id: 928
    latin: Acer pensylvanicum
    name: Striped maple
    other_names: [Moosewood, Goosefoot maple, Moose maple, Whistlewood]
    states: CT GA KY MA MD ME MI NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: [tree, shrub], form: vase, height_ft: [15, 40], spread: 0.7, density: sparse}
    leaf: {length_in: [5, 8], outline: [round, obovate], ratio: 1.15, margin: [fine, double], stalk: 0.4, lobes: [3, 3], sinus: 0.22, color: light, underside: green, autumn: yellow}
    flower: {color: [yellow, yellow-green], type: bell, size_in: 0.3, cluster: raceme, petals: 5, count: 12, posture: hanging}
    fruit: {color: [tan, green, brown], size_in: 0.9, wing_angle: 120, cluster: raceme, count: 8}
    bark: {type: striped, color: green, inner: white, twig: green}
    account:
      look_for: A slim green trunk lined with white stripes, under big three-pointed leaves shaped like a goose's foot.
      description: A small tree that spends its life in the shade of northern hardwoods, waiting years for a gap in the canopy. Moose, deer and hares browse it in winter. Individual trees can change sex from one spring to the next, usually from male to female.
      size: Usually 15 to 30 ft tall, rarely 40 ft, with a trunk up to 8 in thick.
      leaves: Opposite, thin and 5 to 8 in long, rounded at the base, with three short, tapering lobes that all point forward. The edges have very fine double teeth. They turn a clear pale yellow.
      flowers: Yellow-green bells about ⅓ in wide, strung along a drooping stalk 3 to 6 in long in May or June, when the leaves are nearly grown.
      fruit: Hanging chains of paired seeds with widely spread wings just under 1 in long, ripe in September.
      bark: Smooth and green with chalky lengthwise streaks, turning red-brown and rougher on the oldest trunks.
      twigs: Hairless, green or red, with a large stalked end bud shaped like a duck's bill.
      habitat: Cool, moist, shaded slopes on acid soil, only in the mountains toward the south.
    similar:
      Acer spicatum: Leaves are smaller and coarsely toothed, the bark is unstriped, and the flowers stand upright.
      Viburnum acerifolium: A low shrub with velvety, coarsely toothed leaves and black berries.
  - id: 929
    latin: Acer rubrum
    name: Red maple
    other_names: [Swamp maple, Scarlet maple, Soft maple, Drummond red maple]
    synonyms: [Acer drummondii]
    states: AL AR CT DC DE FL GA IA IL IN KY LA MA MD ME MI MN MO MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [40, 100], spread: 0.65}
    leaf: {length_in: [2, 5], outline: [round, ovate], ratio: 1.05, margin: [toothed, double, coarse], base: round, stalk: 0.75, lobes: [3, 5], sinus: 0.33, color: green, underside: [pale, hairy], autumn: red, details: red-stalk}
    flower: {color: [red, orange, yellow], type: brush, size_in: 0.6, cluster: axil, details: bare-twig}
    fruit: {color: [red, tan, brown], size_in: 0.8, wing_angle: 55, cluster: umbel, count: 5, stalk_color: red, details: stalked}
    bark: {type: scaly, color: gray, twig: red}
    caution:
      animals: Wilted or dried leaves are poisonous to horses.
    account:
      look_for: Saw-toothed leaves with three main lobes, sharp shallow notches and whitish undersides, paired on red stalks.
      description: The most abundant tree in the eastern United States, at home from the Everglades to the north woods. It shows something red in every season, whether buds, flowers, seeds, leafstalks or fall foliage. Trees in swamps are the first to turn, sometimes by late August.
      size: Usually 40 to 70 ft tall, reaching 100 ft, with a trunk 1 to 3 ft thick.
      leaves: Opposite, 2 to 5 in long, with three forward-pointing lobes and often two small ones below, all unevenly toothed. Southern swamp trees may be woolly beneath. They turn scarlet, orange or yellow.
      flowers: Small red or yellowish tufts crowded along bare twigs, from January in Florida to early May in the North.
      fruit: Pairs of red or tan winged seeds, each about ¾ in long, on slender stalks. They fall in spring.
      bark: Smooth and light gray when young, darkening and splitting into long, scaly plates.
      twigs: Shiny red, with blunt buds and knots of round flower buds, and no rank smell when scratched.
      habitat: Swamps, stream banks, old fields and upland woods, even on dry ridges, up to about 6,000 ft.
    similar:
      Acer saccharum: Leaves have rounded notches and only a few large teeth, and the buds are brown and sharp.
      Acer saccharinum: Leaves are cut more than halfway into five narrow lobes.
      Viburnum acerifolium: A waist-high shrub with downy leaves and berries, easily taken for a maple sapling.
  - id: 930
    latin: Acer saccharinum
    name: Silver maple
    other_names: [Soft maple, Water maple, White maple, River maple]
    synonyms: [Acer dasycarpum]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC ND NE NH NJ NY OH OK PA RI SC SD TN TX VA VT WI WV
    frequency: common
    caution:
      animals: Leaves that wilt on fallen limbs may poison horses.
    plant: {habit: tree, form: vase, height_ft: [50, 115], spread: 0.8, bare_trunk: 0.18, details: [drooping, massive]}
    leaf: {length_in: [2.5, 7], ratio: 1.05, margin: [coarse, double, toothed], base: flat, stalk: 0.75, lobes: [5, 5], sinus: 0.72, color: light, underside: [pale, white-felt], autumn: yellow}
    flower: {color: [red, yellow-green, yellow], type: brush, size_in: 0.5, cluster: axil, details: bare-twig}
    fruit: {color: [tan, green, brown], size_in: 2, wing_angle: 100, cluster: umbel, count: 3, details: curved}
    bark: {type: shaggy, color: gray, inner: red-brown, twig: red-brown}
    account:
      look_for: Lacy, deeply cut five-lobed leaves that flash silvery white when the wind turns them over.
      description: A fast-growing riverbank tree that can stand for weeks in floodwater. The trunk soon divides into several great limbs, whose branches sweep down and then curl up at the tips. It was once planted along countless streets, where its brittle wood litters the ground after storms.
      size: Usually 50 to 80 ft tall, exceptionally 115 ft, with a trunk 3 to 5 ft thick.
      leaves: Opposite, 2½ to 7 in long, cut well over halfway into five jaggedly toothed lobes. The middle lobe narrows toward its base. They fade to pale yellow in fall.
      flowers: Tight reddish or greenish yellow tufts without petals, on bare twigs from February to April, often before any other tree blooms.
      fruit: Paired seeds with broad, curved wings 1½ to 2½ in long, one of the two often stunted. They spin down in late spring and sprout at once.
      bark: Silvery gray and smooth at first, later shaggy with long thin strips that lift at both ends.
      twigs: Red-brown, with clusters of round red buds, and rank-smelling when scratched.
      habitat: Floodplains, lake shores and muddy river islands, often in nearly pure stands.
    similar:
      Acer rubrum: Leaves are shallowly lobed, with the middle lobe widest at its base, and the seeds are half as long.
      Acer saccharum: Leaves have few teeth and are pale green beneath, never silvery.
  - id: 931
    latin: Acer saccharum
    name: Sugar maple
    other_names: [Hard maple, Rock maple]
    states: AL AR CT DC DE GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC ND NH NJ NY OH OK PA RI SC SD TN VA VT WI WV
    frequency: common
    caution:
      animals: Horses have been poisoned by the wilted leaves.
    plant: {habit: tree, form: oval, height_ft: [60, 115], spread: 0.7, density: dense}
    leaf: {length_in: [3, 6], ratio: 0.97, margin: [coarse, entire], stalk: 0.7, lobes: [3, 5], sinus: 0.45, color: green, underside: [green, pale], autumn: orange}
    flower: {color: [yellow-green, yellow, green]}
    fruit: {color: [brown, green], size_in: 1.1, wing_angle: 40, cluster: umbel, count: 4, details: stalked}
    bark: {type: furrowed, color: gray, twig: brown}
    account:
      look_for: Five-lobed leaves with U-shaped notches and just a few large points, smooth-edged in between.
      description: The tree behind the blaze of a New England fall, and a mainstay of northern hardwood forests along with beech and yellow birch. Its seedlings carpet the ground in deep shade, and old trees may pass 300 years. The planted Norway maple is much like it, but has milky sap in its leafstalks.
      size: Usually 60 to 80 ft tall, reaching 115 ft in old forest, with a trunk 2 to 3 ft thick.
      leaves: Opposite, 3 to 6 in long and as wide, thin, flat and sometimes only three-lobed, paler and nearly hairless beneath. They turn yellow, glowing orange or red, often one side of the crown first.
      flowers: Greenish yellow, hanging in tassels on threads up to 3 in long as the buds break in April or May.
      fruit: A horseshoe-shaped pair of round seeds with wings about 1 in long, falling in September and October.
      bark: Gray and finely cracked on young trees, later in long, hard plates that curl outward along one edge.
      twigs: Slender and glossy brown, with a brown end bud as sharp as a pencil point.
      habitat: Rich, moist, well-drained slopes and coves, and old roadsides and farmyards.
    similar:
      Acer rubrum: Leaves have many small teeth and V-shaped notches, and the buds are blunt and red.
      Acer nigrum: Leaves are mostly three-lobed, droop at the sides and are velvety beneath.
      Acer floridanum: Leaves are smaller, with blunt lobes and downy, whitish undersides.
  - id: 932
    latin: Acer spicatum
    name: Mountain maple
    other_names: [Eastern mountain maple, Moose maple]
    states: AL CT GA IA KY MA MD ME MI MN NC NH NJ NY OH PA RI TN VA VT WI WV
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [10, 30], spread: 0.85, stems: 5, details: crooked}
    leaf: {length_in: [2.5, 5], outline: [round, ovate], ratio: 1.1, margin: [coarse, toothed], stalk: 0.85, lobes: [3, 5], sinus: 0.25, color: yellow-green, underside: hairy, autumn: orange, details: red-stalk}
    flower: {color: [yellow-green, cream, yellow], type: star, size_in: 0.2, cluster: spike, petals: 5, count: 40, posture: erect}
    fruit: {color: [red, yellow, brown], size_in: 0.75, wing_angle: 85, cluster: raceme, count: 9}
    bark: {type: smooth, color: gray-brown, twig: red}
    account:
      look_for: A shrubby maple with quilted, coarsely toothed three-lobed leaves and upright candles of pale flowers.
      description: The smallest maple of the Northeast, a clump of crooked stems that fills gaps in cold, damp forest. Low branches root where they touch the soil, and the thickets that result are prime winter browse for moose and deer. It is the last of the maples to bloom.
      size: Usually 10 to 20 ft tall, rarely 30 ft, with stems 3 to 6 in thick.
      leaves: Opposite, 2½ to 5 in long, with 3 or faintly 5 shallow lobes, sunken veins and soft down beneath. They turn mottled orange and red.
      flowers: Tiny and creamy green, packed in erect, narrow clusters 3 to 5 in long in late May and June, after the leaves are grown.
      fruit: Paired seeds with wings about ¾ in long set near a right angle, often bright red in late summer.
      bark: Thin and dull gray-brown, smooth or slightly grooved, without stripes.
      twigs: Red, dulled by very short gray hairs, with slim, stalked buds.
      habitat: Rocky ravines, boulder fields, swamp edges and spruce-fir woods, mostly above 3,000 ft in the southern Appalachians.
    similar:
      Acer pensylvanicum: Leaves are larger and very finely toothed, and the green bark has white stripes.
      Acer rubrum: Leaves are flat and whitish beneath, on shiny, hairless twigs.
      Viburnum acerifolium: Leaves have minute dark dots beneath, and the fruit is a black berry.
