shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, base: round, stalk: 0.3, color: green}
  flower: {color: white, type: star, cluster: raceme, petals: 5}
  fruit: {type: berry, ratio: 1, cluster: raceme, details: [crown, bloom]}
  bark: {type: smooth, color: gray, twig: red-brown}
species:
  - id: 751
    latin: Amelanchier alnifolia
    name: Saskatoon serviceberry
    other_names: [Saskatoon, Western serviceberry, Pacific serviceberry, Juneberry]
    synonyms: [Amelanchier florida, Amelanchier pumila, Amelanchier cusickii]
    states: AZ CA CO IA ID MN MT ND NE NM NV OR SD UT WA WY
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [3, 30], spread: 0.85}
    leaf: {length_in: [1, 2.5], outline: [round, elliptic, oblong], ratio: 1.2, margin: [toothed, coarse], tip: round, veins: straight, stalk: 0.4, underside: [pale, green, hairy], autumn: yellow}
    flower: {size_in: 1, count: 8, posture: erect}
    fruit: {color: [purple, blue, black, red], size_in: 0.42, count: 6}
    account:
      look_for: Small, rounded leaves that are toothed only across the outer half, on smooth gray stems.
      description: The common serviceberry of the Northwest and northern plains whitens hillsides for a week or two each spring. Deer, elk and moose browse it so hard in winter that many plants stay hedged, while near the Pacific it can grow into a slim tree.
      size: Mostly 3 to 15 ft tall, occasionally 30 ft west of the Cascades.
      leaves: Alternate, 1 to 2½ in long and blunt or squared at the tip, with straight side veins. The pale underside loses most of its down by summer.
      flowers: About 1 in wide, with five strap-shaped, slightly twisted white petals, in short upright clusters from April to July.
      fruit: Blue-purple, waxy and nearly ½ in across, with a small crown, ripe in midsummer.
      bark: Thin and gray, often with a reddish cast.
      twigs: Red-brown and soon hairless, with pointed, fringed buds.
      habitat: Open woods, canyons, prairie draws and stream banks, from sea level to near timberline.
    similar:
      Amelanchier utahensis: Leaves are smaller and grayer, and both they and the twigs stay finely hairy.
      Cercocarpus montanus: Leaves are wedge-based and deeply veined, and the fruit is a feathery tail.
  - id: 752
    latin: Amelanchier arborea
    name: Downy serviceberry
    other_names: [Common serviceberry, Shadbush, Juneberry, Sarvis]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [15, 65], spread: 0.6}
    leaf: {length_in: [2, 4], outline: [ovate, obovate, elliptic], ratio: 1.75, margin: fine, tip: [acute, taper], base: heart, underside: [hairy, pale, green], autumn: orange}
    flower: {size_in: 1, count: 8, posture: hanging, details: bare-twig}
    fruit: {color: [wine, red, purple], size_in: 0.3, count: 5, posture: hanging, details: crown}
    bark: {type: striped, color: light-gray, inner: dark-gray}
    account:
      look_for: Smooth gray bark with dark, twisting vertical stripes, and finely toothed leaves with a heart-shaped base.
      description: A slender understory tree that shows as a puff of white on bare hillsides, ahead of the dogwoods. Its flowering coincides with the spring run of shad up eastern rivers, which gave it the name shadbush. For the rest of the year the bark is the best clue.
      size: Usually 15 to 30 ft tall, rarely 65 ft, with one or a few trunks up to 1 ft thick.
      leaves: Alternate, oval, pointed and 2 to 4 in long. They emerge folded and silvery with down, keep a little hair beneath, and turn gold to rusty orange.
      flowers: White and about 1 in wide, with five narrow petals, in nodding, silky clusters from March to May.
      fruit: Reddish purple, rather dry and about ⅓ in wide, tipped with five bent-back sepals. Birds strip it in June.
      bark: Tight and ash gray, the stripes deepening into shallow furrows at the base of old trunks.
      twigs: Thin and red-brown, with long, pointed buds tinted green and pink.
      habitat: Dry oak woods, rocky slopes, bluffs and forest edges.
    similar:
      Amelanchier laevis: New leaves are hairless, bronze-red and half grown at flowering time.
      Amelanchier canadensis: A many-stemmed wetland shrub with blunter leaves and upright flower clusters.
      Fagus grandifolia: Gray bark is unstriped, and leaves have one widely spaced tooth to each vein.
  - id: 753
    latin: Amelanchier bartramiana
    name: Mountain serviceberry
    other_names: [Bartram's serviceberry, Oblongfruit serviceberry, Mountain shadbush]
    synonyms: [Amelanchier oligocarpa]
    states: MA ME MI MN NH NY PA VT WI WV
    frequency: occasional
    plant: {habit: shrub, form: upright, height_ft: [2, 8], spread: 0.9}
    leaf: {length_in: [1.25, 2.5], outline: [elliptic, oblong], ratio: 1.9, margin: fine, tip: [acute, round], base: wedge, stalk: 0.13, underside: [green, pale], autumn: orange}
    flower: {type: open, size_in: 0.7, cluster: single}
    fruit: {color: [purple, black, red], size_in: 0.5, ratio: 1.35, cluster: single, details: [crown, bloom, pear, stalked]}
    bark: {color: gray-brown}
    account:
      look_for: A serviceberry whose flowers and pear-shaped fruits come singly or in twos and threes, not in long clusters.
      description: The most cold-loving of the eastern shadbushes, met on high trails in the Adirondacks and White Mountains and around northern bogs. It crosses with its taller relatives where roads and clearings bring them together.
      size: A loose clump 2 to 8 ft tall.
      leaves: Elliptic, 1¼ to 2½ in long and finely toothed, tapering to a very short stalk. They unfold hairless and coppery.
      flowers: White and about ¾ in wide, with petals broader and rounder than in other serviceberries, from May to July.
      fruit: Dark purple, about ½ in long and longer than wide, ripening in July and August.
      bark: Smooth and brownish gray on thin stems.
      twigs: Hairless and purplish brown, with narrow reddish buds.
      habitat: Spruce and fir forest openings, bog margins and scrub near timberline.
    similar:
      Amelanchier laevis: A tree with long-stalked leaves and drooping clusters of many flowers.
      Aronia melanocarpa: Leaves have tiny dark glands along the top of the midrib, and flowers form flat clusters.
  - id: 754
    latin: Amelanchier canadensis
    name: Shadblow serviceberry
    other_names: [Canadian serviceberry, Shadblow, Thicket serviceberry, Eastern shadbush]
    synonyms: [Amelanchier oblongifolia]
    states: AL CT DC DE GA MA MD ME MS NC NH NJ NY PA RI SC TN VA VT WV
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 26], spread: 0.7, stems: 7}
    leaf: {length_in: [1.25, 2.75], outline: [oblong, elliptic, obovate], ratio: 1.85, margin: fine, tip: [round, acute], underside: [green, hairy, pale], autumn: orange}
    flower: {size_in: 0.75, count: 8, posture: erect, details: bare-twig}
    fruit: {color: [purple, black, red], size_in: 0.38, count: 6, posture: erect, details: crown}
    bark: {type: striped, color: light-gray, inner: dark-gray}
    account:
      look_for: A tight clump of tall gray stems in damp ground, with upright white flower clusters and blunt, oblong leaves.
      description: The shadbush of the Atlantic coastal plain grows like an alder, with many trunks fanning from one base. It lights up swamp edges and the thickets behind the dunes while red maples are still in flower.
      size: Commonly 6 to 20 ft tall, at most about 26 ft.
      leaves: Alternate, 1¼ to 2¾ in long and very finely toothed, rounded at both ends or with a small point. White wool coats them as they open, then wears off.
      flowers: About ¾ in wide, with five short, narrow petals, from March in the Carolinas to May in Maine.
      fruit: Juicy and ⅜ in wide, going from red to purple-black in June, when catbirds and waxwings crowd in.
      bark: Pale gray and smooth, with faint darker streaks.
      twigs: Slim, brown and steeply ascending, with tapered reddish buds.
      habitat: Swamps, bog edges, wet pinelands and maritime thickets.
    similar:
      Amelanchier arborea: An upland tree with pointed, heart-based leaves and nodding flower clusters.
      Aronia arbutifolia: Leaves stay felted beneath, and flat clusters of red fruit last into winter.
  - id: 755
    latin: Amelanchier laevis
    name: Allegheny serviceberry
    other_names: [Smooth serviceberry, Smooth shadbush, Juneberry]
    synonyms: [Amelanchier arborea var. laevis]
    states: AL CT DC DE GA IA IL IN KY MA MD ME MI MN NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [15, 55], spread: 0.65, stems: 2}
    leaf: {length_in: [1.5, 3], outline: [elliptic, ovate], ratio: 1.7, margin: fine, tip: [acute, taper], color: dark, underside: [green, pale], autumn: red}
    flower: {size_in: 1.3, count: 8, posture: hanging, details: loose}
    fruit: {color: [purple, black, red], size_in: 0.42, count: 6, posture: hanging, details: [crown, bloom, stalked]}
    bark: {type: striped, inner: dark-gray}
    account:
      look_for: Drooping white flowers set against hairless, bronze-red young leaves on a small gray-barked tree.
      description: The most graceful of the serviceberries, and the usual one in northern hardwoods and on high Appalachian ridges. Its leaves are already half grown when it blooms, so a flowering tree looks pinkish from across a valley. It interbreeds with downy serviceberry, and some trees fall between the two.
      size: Generally 15 to 35 ft tall, reaching 55 ft in the southern mountains, often with two or three trunks.
      leaves: Alternate, 1½ to 3 in long, pointed and finely toothed, with a rounded base. They are smooth on both sides from the start, dark green in summer and orange-red in fall.
      flowers: Up to 1½ in wide, with five long, ribbon-like petals, in lax, hairless clusters from April to early June.
      fruit: Purple-black, juicy and nearly ½ in wide in early summer, the lowest on stalks 1 in long or more.
      bark: Sleek and gray with charcoal lines running lengthwise, roughening only near the ground.
      twigs: Hairless and slightly zigzag, ending in a sharp red bud about ½ in long.
      habitat: Cool, moist woods, clearings, lakeshores and mountain balds, up to about 6,000 ft.
    similar:
      Amelanchier arborea: Leaves are still folded and white-downy at flowering, and the fruit is dry and reddish.
      Prunus pensylvanica: Bark is reddish with horizontal bands, and the leaves are narrow and long-pointed.
  - id: 756
    latin: Amelanchier sanguinea
    name: Roundleaf serviceberry
    other_names: [Roundleaf juneberry, New England serviceberry, Red-twig shadbush]
    synonyms: [Amelanchier huronensis]
    states: CT GA IA IL IN KY MA MD ME MI MN NC ND NH NJ NY OH PA TN VA VT WI WV
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [3, 20], spread: 0.9, stems: 4, density: sparse}
    leaf: {length_in: [1.25, 2.75], outline: [round, elliptic, oblong], ratio: 1.3, margin: [coarse, toothed], tip: [round, acute], veins: straight, underside: [pale, hairy, green], autumn: orange}
    flower: {size_in: 1.15, count: 7, posture: hanging, details: loose}
    fruit: {color: [purple, black], size_in: 0.35, count: 5}
    bark: {twig: red}
    account:
      look_for: Roundish, coarsely toothed leaves with straight veins that run right into the teeth, on red twigs.
      description: A straggling serviceberry of rocky places, most frequent around the Great Lakes and scattered southward along the Appalachians. It grows as one or a few leaning stems and blooms a week or two after the tree-sized shadbushes nearby.
      size: Normally 3 to 10 ft tall, rarely a thin tree of 20 ft.
      leaves: Alternate and 1¼ to 2¾ in long, with only about 10 teeth to the inch. They are woolly beneath while expanding and nearly smooth later.
      flowers: White and a little over 1 in wide, with slender petals, in open, arching clusters in May and June.
      fruit: Dark purple with a waxy film, about ⅓ in across, maturing in July or August.
      bark: Gray and even, faintly lined on the thickest stems.
      twigs: Distinctly red or red-brown in their first year.
      habitat: Ledges, river bluffs, dunes and dry open woods, often on limy rock.
    similar:
      Amelanchier stolonifera: Forms low colonies, with finer teeth and short upright flower clusters.
      Amelanchier alnifolia: Leaves are squared at the tip and toothed mostly above the middle.
  - id: 757
    latin: Amelanchier stolonifera
    name: Running serviceberry
    other_names: [Dwarf serviceberry, Low juneberry, Running shadbush]
    synonyms: [Amelanchier spicata]
    states: AL CT DC GA IA IL IN KY MA MD ME MI MN MO NC ND NH NJ NY OH PA RI SC SD TN VA VT WI WV
    frequency: occasional
    plant: {habit: shrub, form: thicket, height_ft: [1, 6], spread: 1.6}
    leaf: {length_in: [1, 2], outline: [elliptic, round, oblong], ratio: 1.4, margin: [fine, toothed], tip: [round, acute], underside: [pale, hairy, green], autumn: red}
    flower: {size_in: 0.7, count: 6, posture: erect}
    fruit: {color: [purple, black, red], size_in: 0.35, count: 5, posture: erect}
    bark: {color: gray-brown}
    account:
      look_for: A waist-high patch of separate thin stems with oval, fine-toothed leaves and short, erect flower clusters.
      description: This dwarf shadbush creeps by underground runners, mingling with lowbush blueberry and huckleberry on poor, acid ground. Fire only thickens it. Stems no higher than a boot top can flower and fruit, which separates it from seedlings of the tree species.
      size: From 1 to 4 ft tall, seldom 6 ft, in colonies many feet across.
      leaves: Alternate, 1 to 2 in long and blunt, often untoothed near the base. The side veins curve and fade before the edge, and early wool beneath soon disappears.
      flowers: White, under ¾ in wide and rather stubby-petaled, opening with the leaves in April or May.
      fruit: Purple-black and about ⅓ in wide, with a woolly spot inside the crown, in July.
      bark: Smooth and gray-brown on stems rarely thicker than a finger.
      twigs: Stiffly upright, reddish brown and briefly hairy.
      habitat: Pine barrens, sand plains, bald rocky summits and river ledges.
    similar:
      Amelanchier sanguinea: Taller, with coarse teeth, straight veins and larger, drooping flowers.
      Aronia melanocarpa: Glossy leaves taper to the base and have dark glands on the midrib.
  - id: 758
    latin: Amelanchier utahensis
    name: Utah serviceberry
    other_names: [Pale serviceberry]
    synonyms: [Amelanchier pallida, Amelanchier oreophila, Amelanchier covillei]
    states: AZ CA CO ID MT NM NV OR TX UT WA WY
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 15], spread: 1.1}
    leaf: {length_in: [0.5, 1.5], outline: [round, elliptic, obovate], ratio: 1.3, margin: [toothed, coarse, entire], tip: [round, acute, notched], veins: straight, color: gray-green, underside: [hairy, pale], autumn: yellow}
    flower: {color: [white, pink], size_in: 0.65, count: 4, posture: erect}
    fruit: {color: [purple, black, blue, red, tan, orange], size_in: 0.3, count: 3, details: crown}
    bark: {color: light-gray, twig: gray-brown}
    account:
      look_for: A stiff gray shrub of dry slopes, with small, finely hairy oval leaves toothed toward the tip.
      description: The serviceberry of canyon and mesa country, growing with Gambel oak, pinyon and sagebrush on sites too dry for its relatives. It branches intricately and is an important browse for mule deer. In drought the fruit dries on the twig before it colors.
      size: Typically 3 to 10 ft tall and as broad, sometimes 15 ft.
      leaves: Alternate, gray-green, slightly leathery and ½ to 1½ in long. A short down lasts all season, and some leaves are nearly toothless.
      flowers: White or sometimes pinkish and about ⅔ in wide, three to ten in a short cluster, from April to June.
      fruit: Mealy and ⅓ in across, ripening through red to purplish or bluish black in good years but often staying tan or orange.
      bark: Ashy gray, smooth or slightly cracked.
      twigs: Rigid, short and downy, with fuzzy buds.
      habitat: Rocky hillsides, rimrock and open woodland, mostly from 3,000 to 9,000 ft.
    similar:
      Amelanchier alnifolia: Leaves are larger, greener and nearly hairless by summer, and the fruit is juicy.
      Peraphyllum ramosissimum: Leaves are narrow and almost stalkless, and the round petals are pinkish.
      Cercocarpus montanus: Wedge-based leaves have deeply sunken veins, and seeds bear feathery tails.
