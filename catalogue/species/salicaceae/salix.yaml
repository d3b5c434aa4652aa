shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, base: wedge, veins: looping, autumn: yellow}
  flower: {color: [yellow, yellow-green], type: catkin, posture: erect}
  fruit: {type: fluffy-catkin, color: [white, green, tan]}
species:
  - id: 885
    latin: Salix amygdaloides
    name: Peachleaf willow
    other_names: [Almond willow, Peach-leaved willow]
    synonyms: [Salix wrightii]
    states: AZ CO IA ID IL IN KS KY MI MN MO MT ND NE NM NV NY OH OK OR PA SD TX UT VT WA WI WY
    frequency: common
    plant: {habit: tree, form: irregular, height_ft: [20, 65], spread: 0.8, stems: 2, details: drooping}
    leaf: {length_in: [2, 5.5], outline: [lance, ovate], ratio: 4, margin: fine, tip: taper, stalk: 0.17, color: yellow-green, underside: pale, details: drooping}
    flower: {size_in: 2.2, posture: hanging}
    fruit: {size_in: 2.8}
    bark: {type: furrowed, color: gray-brown, twig: yellow}
    account:
      look_for: A tree willow with dangling, long-tailed leaves, yellow-green above and whitish beneath.
      description: The largest native willow of the Great Plains and the interior West, and the usual companion of cottonwoods along prairie rivers. It often has two or three leaning trunks. The branch tips nod, giving the crown a soft, faintly weeping look, though they never hang in curtains like those of the planted weeping willow.
      size: Usually 20 to 40 ft tall, sometimes 65 ft, with trunks 1 to 2 ft thick.
      leaves: Alternate, 2 to 5½ in long and up to 1½ in wide, thin, hairless and finely toothed, on slender, often twisted stalks. New ones are tinged with red.
      flowers: Loose yellowish catkins 1½ to 3 in long on short leafy shoots, opening with the leaves from April to June.
      fruit: Small, hairless, stalked capsules, spaced along the catkin and splitting to free cottony seeds in early summer.
      bark: Gray-brown, sometimes reddish, with broad, flat, shaggy ridges.
      twigs: Thin, smooth and yellowish to gray-brown, more flexible than those of black willow.
      habitat: Riverbanks, lake shores, marsh edges and prairie sloughs, up to about 7,500 ft.
    similar:
      Salix nigra: Leaves are narrower, short-stalked and green on both sides.
      Salix lasiandra: Leaves are darker and glossy, with small knobby glands at the top of the stalk.
      Populus angustifolia: Buds are sticky and have several scales.
  - id: 886
    latin: Salix bebbiana
    name: Bebb's willow
    other_names: [Beaked willow, Bebb willow, Diamond willow, Gray willow]
    synonyms: [Salix rostrata]
    states: AZ CA CO CT IA ID IL IN MA MD ME MI MN MT ND NE NH NJ NM NV NY OH OR PA RI SD UT VT WA WI WY
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 25], spread: 0.9, stems: 5}
    leaf: {length_in: [1, 4], outline: [elliptic, obovate, oblong], ratio: 2.3, margin: [entire, scalloped, wavy, toothed], tip: acute, stalk: 0.13, color: gray-green, underside: [hairy, pale]}
    flower: {size_in: 1}
    fruit: {size_in: 2, details: [beaked, hairy]}
    bark: {type: furrowed, color: gray, twig: red-brown}
    account:
      look_for: Dull, gray-green oval leaves with a wrinkled net of veins, on twigs that spread at wide angles.
      description: One of the most common northern willows, a tall, twiggy shrub or bushy tree that tolerates drier soil than most. A fungus leaves sunken, diamond-shaped scars on its stems, and carvers prize this diamond willow for walking sticks. Moose, hares and beaver all browse it.
      size: Usually 6 to 15 ft tall, occasionally 25 ft, with stems up to 6 in thick.
      leaves: Alternate, 1 to 3 in long or sometimes 4, smooth-edged or with a few uneven, blunt teeth. The veins are sunken above and raised on the whitish, hairy underside.
      flowers: Catkins about 1 in long with straw-colored scales, opening as the leaves unfold from April to June.
      fruit: Downy, long-beaked capsules, each on its own thin stalk, in a loose, ragged catkin about 2 in long.
      bark: Gray with a reddish tinge, roughly furrowed on old stems.
      twigs: Red-brown and downy, with blunt buds.
      habitat: Wet meadows, swamp edges, stream banks and damp clearings, up to about 10,000 ft in the West.
    similar:
      Salix discolor: Leaves are smoother and brighter green, and the fat, dark-scaled catkins open on bare twigs.
      Salix scouleriana: Leaves are widest near the tip, often with rusty hairs beneath.
      Salix humilis: A lower shrub with narrower leaves rolled under at the edges.
  - id: 887
    latin: Salix bonplandiana
    name: Bonpland willow
    other_names: [Toumey willow, Ahuejote]
    synonyms: [Salix toumeyi]
    states: AZ NM
    frequency: occasional
    plant: {habit: tree, form: oval, height_ft: [20, 50], spread: 0.65}
    leaf: {persistence: [deciduous, evergreen], length_in: [2.5, 6], outline: [lance, linear], ratio: 6.5, margin: [fine, entire], tip: taper, stalk: 0.09, color: green, underside: pale, autumn: null, details: glossy}
    flower: {size_in: 1.6}
    fruit: {size_in: 1.4}
    bark: {type: furrowed, color: dark-gray, twig: red-brown}
    account:
      look_for: A canyon willow that is still leafy in winter, with long, narrow leaves shiny above and silvery white beneath.
      description: A mainly Mexican tree that crosses the border in the mountains of southern Arizona and the corner of New Mexico. Its old leaves drop a few at a time, many lasting until the new ones come. A columnar form of it lines the ancient canals of Xochimilco in Mexico City.
      size: Usually 20 to 35 ft tall, rarely 50 ft, with a trunk up to 2 ft thick.
      leaves: Alternate, firm and 2½ to 6 in long, with a yellow midrib and very fine teeth or almost none.
      flowers: Slim yellowish catkins 1 to 2 in long from February to April, often at the bases of last year's leaves.
      fruit: Short, crowded spikes of hairless capsules that open in spring.
      bark: Dark gray to nearly black, in rough, flat, scaly ridges.
      twigs: Hairless and red-brown or yellowish.
      habitat: Permanent streams in desert foothills and oak woodland, at about 2,500 to 6,500 ft.
    similar:
      Salix gooddingii: Leaves are green on both sides, and the twigs are pale yellow-gray.
      Salix laevigata: Leaves are broader and all fall in autumn, and the catkins tip leafy shoots.
  - id: 888
    latin: Salix boothii
    name: Booth's willow
    other_names: [Booth willow]
    synonyms: [Salix pseudocordata]
    states: AZ CA CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [5, 20], spread: 1.1, stems: 14, density: dense}
    leaf: {length_in: [1, 4], outline: [lance, elliptic, oblong], ratio: 3.3, margin: [fine, entire], tip: [acute, taper], base: round, stalk: 0.12, color: green, underside: green}
    flower: {size_in: 1.1}
    fruit: {size_in: 1.6}
    bark: {color: gray, twig: yellow}
    account:
      look_for: A dense, rounded meadow willow whose leaves are plain green beneath, with no waxy white coating.
      description: One of the chief builders of the willow flats in Rocky Mountain valleys, usually growing with Geyer willow and looking richer green beside it. Its roots bind the banks of trout streams. Beaver cut it for dams, and moose depend on its twigs through the winter.
      size: Usually 5 to 12 ft tall, sometimes 20 ft, with dozens of stems.
      leaves: Alternate, 1 to 4 in long, broadly lance-shaped and a little thick, finely toothed or nearly smooth-edged. They lose most of their hair by midsummer.
      flowers: Catkins about 1 in long with dark, curly-haired scales, just before or with the leaves in May and June.
      fruit: Hairless greenish capsules in a compact spike of 1 to 2½ in, opening by July.
      bark: Smooth and gray on the oldest stems.
      twigs: Yellow, orange or brownish, without a waxy film.
      habitat: Wet meadows, beaver ponds and stream banks, mostly at 5,000 to 10,500 ft.
    similar:
      Salix lutea: Leaves are whitish beneath, and it grows mostly at lower elevations.
      Salix geyeriana: Leaves are narrower and silky, and the twigs have a bluish wax.
      Salix monticola: Leaves are broader and waxy pale beneath.
  - id: 889
    latin: Salix brachycarpa
    name: Shortfruit willow
    other_names: [Barren-ground willow, Short-fruited willow]
    states: CA CO ID MT NM OR UT WA WY
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [1, 5], spread: 1.5, density: dense}
    leaf: {length_in: [0.5, 1.5], outline: [elliptic, oblong, obovate], ratio: 2.7, margin: entire, tip: [acute, round], base: round, stalk: 0.05, color: gray-green, underside: [hairy, pale, white-felt]}
    flower: {size_in: 0.5}
    fruit: {size_in: 0.7, ratio: 1.6, details: hairy}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: A low, gray, high-country willow with small, hairy, almost stalkless leaves and stubby catkins.
      description: This compact shrub makes knee-high to waist-high thickets near timberline, taking the better-drained edges of basins whose wet centers belong to planeleaf willow. From a distance the two show as bands of gray and glossy green. Ptarmigan shelter in it and feed on the buds in winter.
      size: Usually 1 to 3 ft tall, reaching 5 ft in shelter.
      leaves: Alternate, crowded and untoothed, ½ to 1½ in long, with loose gray hair on both sides. The reddish stalk is no longer than the bud beside it.
      flowers: Nearly round catkins about ½ in long with pale scales, on leafy shoots from June to August.
      fruit: Woolly little capsules packed in a head under 1 in long.
      bark: Gray-brown and a little flaky.
      twigs: Short, stiff and reddish under a coat of gray wool.
      habitat: Subalpine meadows, rocky slopes and limy or salty fens, mostly at 6,500 to 12,500 ft.
    similar:
      Salix glauca: Leaves are larger, on distinct yellowish stalks, and the catkins are longer.
      Salix planifolia: Leaves and dark red twigs are shiny and hairless.
  - id: 890
    latin: Salix candida
    name: Sageleaf willow
    other_names: [Hoary willow, Sage willow]
    states: CO CT IA ID IL IN MA ME MI MN MT ND NJ NY OH PA SD VT WA WI WY
    frequency: scarce
    plant: {habit: shrub, form: open, height_ft: [1, 6], spread: 1, density: sparse}
    leaf: {length_in: [1.5, 4], outline: [oblong, linear, lance, oblanceolate], ratio: 5.5, margin: [entire, wavy], tip: acute, stalk: 0.08, color: gray-green, underside: white-felt, details: rolled}
    flower: {color: [red, yellow, gray], size_in: 0.9}
    fruit: {size_in: 1.6, details: hairy}
    bark: {color: gray-brown, twig: white}
    account:
      look_for: A small, frosty-looking fen shrub with narrow leaves rolled at the edges and thickly white-felted beneath.
      description: One of the few willows that can be named at a glance, standing out pale among green sedges. It grows almost only where cold, lime-rich groundwater seeps through peat, and botanists take it as a sign that orchids and other uncommon plants are near. It is rare along the southern edge of its range.
      size: Usually 1 to 3 ft tall, seldom 6 ft, with few branches.
      leaves: Alternate, firm, untoothed and 1½ to 4 in long. The upper side is dull, with sunken veins and wisps of cobwebby wool.
      flowers: Catkins about 1 in long, opening with the leaves from April to June, the male with reddish purple anthers.
      fruit: White-woolly capsules tipped with red styles, in spikes 1 to 2 in long.
      bark: Smooth and brownish once the wool wears away.
      twigs: Matted with white hair in their first year.
      habitat: Open fens, floating sedge mats and marly shores.
    similar:
      Salix humilis: Grows on dry ground, with gray rather than snow-white hair and catkins before the leaves.
      Andromeda polifolia: The rolled leaves are evergreen, smooth above and under 2 in long.
      Rhododendron groenlandicum: Leaves are aromatic and evergreen, with rusty wool beneath.
  - id: 891
    latin: Salix caroliniana
    name: Carolina willow
    other_names: [Coastal plain willow, Ward's willow]
    synonyms: [Salix longipes, Salix wardii]
    states: AL AR DC DE FL GA IL IN KS KY LA MD MO MS NC NJ OH OK PA SC TN TX VA WV
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [12, 35], spread: 0.9, stems: 3}
    leaf: {length_in: [2.5, 7], outline: [lance, linear], ratio: 6, margin: fine, tip: taper, base: round, stalk: 0.08, color: green, underside: [pale, hairy]}
    flower: {size_in: 2.8}
    fruit: {size_in: 3}
    bark: {type: furrowed, color: gray, twig: red-brown}
    account:
      look_for: A small southern tree willow with long, narrow leaves that are bluish white beneath, often with round leafy ears at the base.
      description: The common willow of the Florida peninsula, where it rings alligator holes and forms the low islands in which herons and egrets nest. Inland it leads a different life, as a flood-battered shrub on the rocky bars of Ozark and Appalachian rivers. It crosses with black willow, and viceroy butterflies lay their eggs on its leaf tips.
      size: Usually 12 to 25 ft tall, sometimes 35 ft, with leaning trunks up to 1 ft thick.
      leaves: Alternate, 2½ to 7 in long, finely toothed and gradually tapered, on short hairy stalks. Strong shoots carry a pair of kidney-shaped flaps (stipules) at each leaf.
      flowers: Slender yellow catkins 2 to 4 in long, with the new leaves, from December in Florida to early June farther north.
      fruit: Hairless, flask-shaped capsules about ¼ in long that whiten the tree with fluff a few weeks later.
      bark: Gray, with a network of broad, scaly ridges.
      twigs: Red-brown to yellowish, often downy and somewhat brittle.
      habitat: Marshes, canals, pond edges, gravel bars and rocky riverbanks.
    similar:
      Salix nigra: A larger tree whose leaves are green beneath.
      Salix eriocephala: A shrub with broader leaves and furry catkins that open before them.
      Salix floridana: Leaves are oblong and up to 2 in wide.
  - id: 892
    latin: Salix cordata
    name: Sand dune willow
    other_names: [Heartleaf willow, Furry willow, Dune willow]
    synonyms: [Salix syrticola, Salix adenophylla]
    states: IL IN ME MI NY PA WI
    frequency: scarce
    plant: {habit: shrub, form: thicket, height_ft: [3, 10], spread: 1.4}
    leaf: {length_in: [1.5, 3.5], outline: [ovate, elliptic, heart], ratio: 2.1, margin: [fine, toothed], tip: [acute, taper], base: heart, stalk: 0.09, color: gray-green, underside: [hairy, green]}
    flower: {size_in: 1.6}
    fruit: {size_in: 2.4}
    bark: {color: gray-brown, twig: gray}
    account:
      look_for: A furry gray-green willow on open lake dunes, with broad leaves edged in tiny gland-tipped teeth.
      description: A dune builder of Great Lakes beaches. Buried stems root and push up again, so that a clump traps blowing sand and rises with its own hummock. It has lost much ground to shoreline building. Older books gave its Latin name to the far more common heart-leaved willow of riverbanks.
      size: Usually 3 to 6 ft tall, rarely 10 ft, in sprawling patches.
      leaves: Alternate, 1½ to 3½ in long, rounded or heart-shaped at the base and silky on both sides, with no waxy coat beneath. Large leafy flaps (stipules) clasp the twig.
      flowers: Catkins 1 to 2½ in long with shaggy brown scales, as the leaves open in May.
      fruit: Hairless capsules, often reddish, in spikes of 2 to 3 in during June.
      bark: Gray-brown and smooth, often scoured by sand.
      twigs: Stout and densely gray-hairy, red-brown underneath.
      habitat: Foredunes, beaches, damp hollows between dunes and sandy or gravelly northern shores.
    similar:
      Salix eriocephala: Leaves are narrower, nearly hairless and whitish beneath.
      Salix interior: Leaves are very narrow, with widely spaced teeth.
  - id: 893
    latin: Salix discolor
    name: Pussy willow
    other_names: [American pussy willow, Glaucous willow]
    states: CO CT DE IA ID IL IN KY MA MD ME MI MN MO MT ND NH NJ NY OH PA RI SD VA VT WI WV WY
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 30], spread: 0.75, stems: 6}
    leaf: {length_in: [1.5, 5], outline: [elliptic, oblanceolate, obovate], ratio: 2.8, margin: [scalloped, toothed, wavy, entire], tip: acute, stalk: 0.16, color: green, underside: [pale, hairy]}
    flower: {color: [gray, white, yellow], size_in: 1.3, details: bare-twig}
    fruit: {size_in: 2.6, details: [beaked, hairy]}
    bark: {type: smooth, color: gray-brown, twig: purple}
    account:
      look_for: Silvery, furry catkins on dark bare twigs in late winter, then oval leaves that are bluish white beneath.
      description: A tall, few-stemmed shrub whose soft catkins push out while snow still lies in the swamp. They are among the first sources of pollen for wild bees. The showiest are on male plants, and the branches sold by florists mostly come from European relatives.
      size: Usually 6 to 15 ft tall, sometimes a tree of 30 ft.
      leaves: Alternate, 1½ to 5 in long, with low, irregular teeth mainly beyond the middle. Young ones may carry a few rusty hairs, and though most are smooth by summer, some stay downy beneath.
      flowers: Plump, stalkless catkins 1 to 2 in long from February to April, the male turning from gray silk to yellow.
      fruit: Long-beaked, finely downy capsules in spikes of 2 to 4 in, bursting as the leaves expand.
      bark: Gray-brown, smooth or shallowly cracked.
      twigs: Rather stout and dark reddish purple, with large buds under a single caplike scale.
      habitat: Shrub swamps, wet meadows, shores and roadside ditches.
    similar:
      Salix bebbiana: Leaves are dull, wrinkled and gray-hairy, and the catkins come with them.
      Salix humilis: A lower shrub of dry ground, with narrower leaves that are woolly beneath.
      Salix eriocephala: Leaves are evenly fine-toothed and rounded at the base.
  - id: 894
    latin: Salix drummondiana
    name: Drummond's willow
    other_names: [Drummond willow, Blue willow]
    synonyms: [Salix subcoerulea]
    states: CA CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [5, 16], spread: 1, stems: 10}
    leaf: {length_in: [1.5, 3.5], outline: [elliptic, lance, oblanceolate], ratio: 4, margin: [entire, wavy], tip: acute, stalk: 0.11, color: dark, underside: [white-felt, hairy], details: rolled}
    flower: {color: [gray, yellow], size_in: 1.2, details: bare-twig}
    fruit: {size_in: 2, details: hairy}
    bark: {color: gray, twig: purple}
    account:
      look_for: Twigs coated in blue-white wax, and narrow leaves that are dark green above and like silver satin beneath.
      description: A willow of cold, fast mountain creeks, where it roots among boulders under spruce and fir. The powder on its stems rubs off at a touch and is most striking in winter. Moose favor it so strongly that many plants are hedged to shoulder height.
      size: Usually 5 to 12 ft tall, occasionally 16 ft.
      leaves: Alternate, 1½ to 3½ in long, with smooth edges rolled slightly under. Dense, short, shining hairs hide the lower surface.
      flowers: Stalkless, dark-scaled, silky catkins 1 to 1½ in long, ahead of the leaves from April to June.
      fruit: Silky capsules packed tightly in spikes of 1 to 3 in.
      bark: Dull gray and smooth on older stems.
      twigs: Purplish brown or yellowish under the wax, and rather brittle at the base.
      habitat: Rocky stream banks, gravel bars and meadow edges, from mountain valleys to about 11,000 ft.
    similar:
      Salix geyeriana: Also has waxy twigs, but its smaller leaves are thinly silky on both sides and its catkins are nearly round.
      Salix sitchensis: Leaves are broader toward the tip, and the twigs are velvety rather than waxy.
  - id: 895
    latin: Salix eriocephala
    name: Heart-leaved willow
    other_names: [Missouri River willow, Missouri willow, Diamond willow]
    synonyms: [Salix rigida, Salix missouriensis]
    states: AL AR CO CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO ND NE NH NJ NY OH OK PA RI SD TN VA VT WI WV
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 25], spread: 0.9, stems: 8}
    leaf: {length_in: [2.5, 5.5], outline: [lance, oblong], ratio: 4.3, margin: fine, tip: [taper, acute], base: round, stalk: 0.12, color: dark, underside: [pale, hairy]}
    flower: {color: [yellow, gray, yellow-green], size_in: 1.5, details: bare-twig}
    fruit: {size_in: 2.2}
    bark: {type: scaly, color: gray-brown, twig: red-brown}
    account:
      look_for: Reddish new leaves at the shoot tips, and a pair of large, rounded leafy ears at the foot of each leafstalk.
      description: A common streamside shrub across the Northeast and Midwest that becomes a small tree along the Missouri River. Only the base of the leaf is at all heart-shaped. Its twigs often end in what look like gray pine cones, which are galls made by a midge.
      size: Usually 6 to 15 ft tall, sometimes 25 ft.
      leaves: Alternate, 2½ to 5½ in long, evenly fine-toothed, with a rounded or slightly notched base. They are dark above and thinly whitened beneath.
      flowers: Woolly, dark-scaled catkins 1 to 2 in long, just ahead of the leaves in April or early May.
      fruit: Hairless, green to reddish capsules in dense spikes up to 3 in long.
      bark: Gray-brown and smooth, scaly on the largest trunks.
      twigs: Red-brown or yellowish green, often gray-velvety when young.
      habitat: Gravelly riverbanks, ditches, wet meadows and floodplain thickets.
    similar:
      Salix sericea: Leaves taper at the base and are silvery-silky beneath.
      Salix discolor: Leaves are shorter, with uneven, blunt teeth.
      Salix nigra: A tree with narrower leaves that are green beneath.
  - id: 896
    latin: Salix exigua
    name: Coyote willow
    other_names: [Narrowleaf willow, Sandbar willow]
    synonyms: [Salix hindsiana, Salix argophylla]
    states: AZ CA CO ID KS MT NE NM NV OR TX UT WA WY
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [4, 20], spread: 1.2, stems: 16}
    leaf: {length_in: [1.5, 5], outline: linear, ratio: 13, margin: [entire, fine], tip: [acute, taper], veins: faint, stalk: 0.03, color: gray-green, underside: [hairy, white-felt, pale]}
    flower: {size_in: 1.4}
    fruit: {size_in: 1.8}
    bark: {color: gray, twig: red-brown}
    account:
      look_for: Crowds of straight, thin stems along the water, with very narrow, silvery gray leaves.
      description: The most familiar willow of the lowland West, edging nearly every river and irrigation ditch. Unlike clump-forming willows it spreads by root sprouts, and one plant may line a whole sandbar. Its long, even wands are a mainstay of Native basketry.
      size: Usually 4 to 12 ft tall, rarely 20 ft, with stems an inch or two thick.
      leaves: Alternate, almost stalkless, 1½ to 5 in long and mostly about ¼ in wide. They are silky on both sides and smooth-edged or set with a few tiny teeth.
      flowers: Pale yellow catkins 1 to 2 in long at the ends of leafy shoots, from March into summer.
      fruit: Narrow, usually hairless capsules that shed their down over many weeks.
      bark: Thin, smooth and gray-green to gray.
      twigs: Silky when new, then red-brown or orange, coloring the riverbanks in winter.
      habitat: Sandbars, stream banks, ditches and desert springs, up to about 9,000 ft.
    similar:
      Salix interior: Leaves are greener and nearly hairless, with more distinct teeth.
      Baccharis salicifolia: Leaves are sticky, with three veins, and the flowers are in fuzzy white heads.
      Pluchea sericea: The silvery leaves are under 2 in long, and the flower heads are pink.
  - id: 897
    latin: Salix floridana
    name: Florida willow
    synonyms: [Salix chapmanii]
    states: AL FL GA
    frequency: scarce
    rare: true
    plant: {habit: [shrub, tree], form: open, height_ft: [8, 20], spread: 0.8, stems: 3, density: sparse}
    leaf: {length_in: [3, 6.5], outline: [oblong, elliptic, lance], ratio: 3, margin: fine, tip: acute, base: round, stalk: 0.13, color: dark, underside: [pale, hairy]}
    flower: {size_in: 2.2}
    fruit: {size_in: 2.8}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: A slender willow beside a shaded spring run, with unusually large, broad leaves that are grayish white beneath.
      description: One of the rarest American willows, known from scattered sites in northern and central Florida, southern Georgia and southern Alabama. It needs soil kept wet by limestone springs, and is threatened by ditching and falling groundwater. Its weak stems often topple and take root.
      size: Usually 8 to 15 ft tall, seldom 20 ft, with stems a few inches thick.
      leaves: Alternate, 3 to 6½ in long and up to 2 in wide, rounded at the base, with tiny gland-tipped teeth and hairy veins on the underside.
      flowers: Loose yellowish catkins 1½ to 3 in long, with the new foliage from February to April.
      fruit: Plump, hairless capsules that split and release white down in April or May.
      bark: Gray and smooth, slightly cracked near the base.
      twigs: Brittle, greenish to red-brown, and downy at first.
      habitat: Swampy woods along spring runs, seeps and clear streams.
    similar:
      Salix caroliniana: Leaves are long-tapered and seldom over 1 in wide.
      Salix nigra: Leaves are very narrow and green on both sides.
  - id: 898
    latin: Salix geyeriana
    name: Geyer willow
    other_names: [Geyer's willow, Silver willow]
    states: AZ CA CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [5, 16], spread: 0.95, stems: 14}
    leaf: {length_in: [1, 3.5], outline: [lance, linear, elliptic], ratio: 5.5, margin: entire, tip: acute, stalk: 0.1, color: gray-green, underside: [hairy, pale]}
    flower: {size_in: 0.5}
    fruit: {size_in: 0.7, ratio: 1.3, details: hairy}
    bark: {color: gray, twig: purple}
    account:
      look_for: Fine, blue-waxed twigs with small, narrow, silky leaves and little round catkins.
      description: A grayish, vase-shaped willow that stands in separate clumps across broad mountain meadows, with corridors of sedge between. Many straight stems rise from one tight base. Where cattle or elk browse the lower shoots, old plants take on the shape of a mushroom.
      size: Usually 5 to 12 ft tall, sometimes 16 ft.
      leaves: Alternate, 1 to 3½ in long and under ½ in wide, flat and untoothed, thinly silky on both sides and paler beneath. There are no leafy flaps at the base.
      flowers: Catkins only about ½ in long, with tan scales, on short leafy stalks as the foliage opens in May and June.
      fruit: Downy capsules in a loose, roundish cluster about ¾ in long.
      bark: Gray and smooth, even on thick stems.
      twigs: Very slender, dark purplish or greenish under a pale film that rubs off.
      habitat: Wet meadows and slow, winding streams, up to about 10,500 ft, and lowland marshes in the Northwest.
    similar:
      Salix lemmonii: Leaves are larger, greener and shiny above, and the longer catkins have blackish scales.
      Salix drummondiana: Leaves are dark above and densely silver beneath, with rolled edges.
      Salix boothii: Leaves are broader and green on both sides, and the twigs have no wax.
  - id: 899
    latin: Salix glauca
    name: Grayleaf willow
    other_names: [Gray willow, Glaucous willow]
    synonyms: [Salix pseudolapponum, Salix glaucops]
    states: CO ID MT NM OR UT WA WY
    frequency: occasional
    plant: {habit: shrub, form: mound, height_ft: [1, 6], spread: 1.4}
    leaf: {length_in: [1, 2.5], outline: [elliptic, oblanceolate, obovate], ratio: 2.9, margin: entire, tip: [acute, round], stalk: 0.15, color: gray-green, underside: [pale, hairy]}
    flower: {size_in: 1}
    fruit: {size_in: 1.5, details: hairy}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: A waist-high timberline willow with softly hairy, smooth-edged leaves on yellowish stalks, and gray-woolly seed catkins.
      description: An Arctic shrub found around the top of the world, which follows the crest of the Rockies south to New Mexico. Wind prunes its thickets to the depth of the winter snow. In Colorado it blends with shortfruit willow, and some plants cannot be assigned to either.
      size: Usually 1 to 4 ft tall, up to 6 ft in sheltered hollows.
      leaves: Alternate, 1 to 2½ in long, waxy pale beneath, with long hairs that thin out by late summer. The stalk is clearly longer than the bud.
      flowers: Cylindrical catkins about 1 in long with light brown scales, on leafy side shoots in June and July.
      fruit: Hairy capsules in spikes of 1 to 2 in that ripen late and often hang on into fall.
      bark: Gray-brown, roughening on gnarled old stems.
      twigs: Red-brown, more or less shaggy with whitish hair.
      habitat: Alpine basins, talus, moraines and subalpine stream banks, up to about 12,500 ft.
    similar:
      Salix brachycarpa: Leaves are smaller and nearly stalkless, and the catkins are almost round.
      Salix planifolia: Leaves are glossy and hairless, and the stalkless catkins open before them.
  - id: 900
    latin: Salix gooddingii
    name: Goodding's willow
    other_names: [Goodding's black willow, Western black willow, Valley willow]
    synonyms: [Salix nigra var. vallicola]
    states: AZ CA CO NM NV TX UT
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [15, 100], spread: 0.9, details: crooked}
    leaf: {length_in: [2.5, 5], outline: [lance, linear], ratio: 7.5, margin: fine, tip: [taper, acute], stalk: 0.06, color: light, underside: green}
    flower: {size_in: 2.2}
    fruit: {size_in: 2.3}
    bark: {type: furrowed, color: gray-brown, twig: yellow, relief: coarse}
    account:
      look_for: A rough-barked desert river tree with pale yellowish twigs and narrow leaves of the same green on both sides.
      description: The largest willow of the Southwest and the western counterpart of black willow. It grows with Fremont cottonwood but stands closer to the water, and survives months of flooding at the edges of reservoirs. Yellow-billed cuckoos and endangered southwestern willow flycatchers nest in its groves.
      size: Usually 15 to 45 ft tall, exceptionally near 100 ft, with a trunk up to 3 ft thick.
      leaves: Alternate, 2½ to 5 in long and about ½ in wide, finely toothed and often slightly curved toward the long tip. They unfold downy and become nearly hairless, with a slight gloss above and no waxy white coat beneath. The stalk is under ½ in long, and on summer growth it has a pair of rounded leafy flaps (stipules) at its foot.
      flowers: Yellow catkins 1 to 3 in long on leafy shoots, from March to June. Each male flower usually has four to six stamens.
      fruit: Pear-shaped capsules about ¼ in long, smooth or downy, that release clouds of cotton in late spring.
      bark: Thick and gray-brown, deeply furrowed into shaggy ridges.
      twigs: Yellowish to pale gray or now and then red-brown, often velvety when new, and fairly easy to snap off.
      habitat: Riverbanks, sloughs, springs and stock ponds, mostly below 5,000 ft.
    similar:
      Salix laevigata: Leaves are broader and whitish beneath, and the twigs are often red.
      Salix nigra: Has darker, red-brown twigs and grows from central Texas eastward.
      Chilopsis linearis: Leaves are untoothed, with large pink flowers and long, thin pods.
  - id: 901
    latin: Salix hookeriana
    name: Hooker's willow
    other_names: [Coastal willow, Dune willow, Beach willow, Hooker willow]
    synonyms: [Salix piperi]
    states: CA OR WA
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 26], spread: 1.15, stems: 5, details: crooked}
    leaf: {length_in: [1.5, 4.5], outline: [elliptic, obovate, ovate], ratio: 1.9, margin: [entire, scalloped, wavy], tip: [acute, round], base: round, stalk: 0.17, color: green, underside: [white-felt, hairy, pale], details: glossy}
    flower: {color: [yellow, gray], size_in: 2, details: bare-twig}
    fruit: {size_in: 3.2}
    bark: {type: smooth, color: gray, twig: gray-brown}
    account:
      look_for: A stout seaside willow with broad, almost applelike leaves, shiny above and usually woolly beneath.
      description: The willow closest to the surf in the Pacific Northwest, forming wind-sheared thickets just behind the beach with shore pine and Sitka spruce. It tolerates salt spray and blowing sand. Plants of inland valleys are nearly hairless and were once called Piper's willow.
      size: Usually 6 to 18 ft tall, sometimes a tree of 26 ft.
      leaves: Alternate, thick, 1½ to 4½ in long and about half as wide, with smooth or shallowly scalloped edges.
      flowers: Fat, furry catkins 1½ to 3 in long in March and April, before or with the first leaves.
      fruit: Smooth or woolly capsules in heavy spikes up to 4½ in long.
      bark: Gray and smooth, slightly scaly on old trunks.
      twigs: Thick, brittle at the base and commonly covered in gray wool.
      habitat: Dune hollows, lagoon and marsh edges, sea bluffs and lowland stream banks.
    similar:
      Salix sitchensis: Leaves have a flat, satiny sheen beneath instead of tangled wool.
      Salix scouleriana: Leaves taper to a narrow base and often have rusty hairs, and it grows on upland sites.
      Salix lasiolepis: Leaves are much narrower, and the catkins are slim.
  - id: 902
    latin: Salix humilis
    name: Prairie willow
    other_names: [Upland willow, Dwarf prairie willow, Small pussy willow]
    synonyms: [Salix tristis, Salix occidentalis]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC ND NE NH NJ NY OH OK PA RI SC SD TN TX VA VT WI WV
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [1.5, 10], spread: 1.15, stems: 12}
    leaf: {length_in: [0.6, 4.5], outline: [oblanceolate, oblong, elliptic], ratio: 4, margin: [entire, wavy, scalloped, toothed], tip: [acute, round], stalk: 0.07, color: gray-green, underside: [hairy, white-felt, pale], details: rolled}
    flower: {color: [gray, yellow, red], size_in: 0.8, details: bare-twig}
    fruit: {size_in: 1.3, details: [beaked, hairy]}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: A low willow on dry ground, with narrow, dull leaves that are gray-woolly beneath and rolled at the edges.
      description: The one eastern willow that is at home far from water, growing in clumps of wandlike stems among prairie grasses and scrub oaks. It sprouts back vigorously from a deep root crown after fire. A dwarf form with leaves under 2 in long stays about knee high.
      size: Usually 2 to 6 ft tall, rarely 10 ft.
      leaves: Alternate, mostly 1 to 4½ in long and widest beyond the middle, smooth-edged, rippled or unevenly toothed, with raised veins on the underside.
      flowers: Small, egg-shaped gray catkins ½ to 1¼ in long on bare stems from March to May. The anthers are red before they shed yellow pollen.
      fruit: Slender, beaked, gray-hairy capsules in spikes up to 2 in long.
      bark: Greenish gray to brown and smooth.
      twigs: Yellowish brown under a coat of gray velvet.
      habitat: Prairies, pine barrens, oak savannas, rocky balds and sandy roadsides.
    similar:
      Salix discolor: A taller wetland shrub with flat, nearly hairless leaves and larger catkins.
      Salix bebbiana: Leaves are broader and not rolled, and the catkins open with them.
      Salix candida: Grows in fens, with snow-white felt on its leaves and twigs.
  - id: 903
    latin: Salix interior
    name: Sandbar willow
    other_names: [Longleaf willow]
    synonyms: [Salix exigua subsp. interior, Salix longifolia]
    states: AR CO CT DC DE IA IL IN KS KY LA MA MD ME MI MN MO MS MT ND NE NH NJ NY OH OK PA SD TN TX VA VT WI WV WY
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [5, 30], spread: 1.1, stems: 14}
    leaf: {length_in: [2, 6], outline: [linear, lance], ratio: 12, margin: [fine, toothed], tip: [acute, taper], veins: faint, stalk: 0.03, color: yellow-green, underside: [green, hairy]}
    flower: {size_in: 1.6}
    fruit: {size_in: 2.2}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: Ribbon-narrow green leaves with tiny, widely spaced teeth, on a dense stand of thin stems by a river.
      description: The first woody plant to claim a new sandbar, spreading from its roots into colonies of hundreds of stems. They bend flat under floods and ice and then spring back, trapping silt until cottonwoods can move in and shade them out. It is often treated as the eastern race of coyote willow.
      size: Usually 5 to 15 ft tall, occasionally 30 ft.
      leaves: Alternate, 2 to 6 in long and under ½ in wide, with parallel sides and hardly any stalk. Young leaves and regrowth may be silvery with silk.
      flowers: Yellowish catkins 1 to 2½ in long on leafy shoots from March to June, with stragglers through summer.
      fruit: Slim, tapering capsules about ⅓ in long, loosely set along the catkin.
      bark: Gray and smooth, with raised pores, becoming ridged or scaly on old trunks.
      twigs: Whiplike, reddish to orange-brown and soon hairless.
      habitat: Sand and silt bars, lake shores, ditches and wet prairie.
    similar:
      Salix nigra: A tree whose leaves are closely toothed and taper from near the base.
      Salix exigua: Leaves stay gray and silky, with few teeth or none.
      Salix petiolaris: Grows in clumps, with stalked leaves that are whitish beneath.
  - id: 904
    latin: Salix laevigata
    name: Red willow
    other_names: [Polished willow]
    synonyms: [Salix bonplandiana var. laevigata]
    states: AZ CA NM NV OR UT
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 50], spread: 0.9, stems: 2}
    leaf: {length_in: [2, 7.5], outline: [lance, oblong, elliptic], ratio: 4.5, margin: [fine, entire], tip: [taper, acute], stalk: 0.09, color: green, underside: pale, details: glossy}
    flower: {size_in: 2.3}
    fruit: {size_in: 2.6}
    bark: {type: furrowed, color: dark-brown, twig: red}
    account:
      look_for: A dark, rough-barked tree willow with reddish twigs and lance-shaped leaves, polished above and gray-white below.
      description: A common tree along California's foothill creeks, where it rises above the thickets of arroyo willow to mix with alder and sycamore. It favors streams that flow all year. Trunks often lean or fall across the water and go on growing from where they land.
      size: Usually 15 to 40 ft tall, sometimes 50 ft, with trunks up to 2 ft thick.
      leaves: Alternate, firm, 2 to 7½ in long and ½ to 1⅜ in wide, usually broadest below the middle, on a short, grooved stalk. The edge is smooth, or has teeth so fine that it looks so. New leaves may be silky beneath with white or rusty hairs, and summer growth usually has small leafy flaps (stipules) at each leaf.
      flowers: Slender yellow catkins 1¼ to 3¼ in long, on leafy shoots from March to May. Each male flower has three to seven stamens, where arroyo willow has two.
      fruit: Hairless, stalked capsules that shed their cotton by early summer.
      bark: Dark brown to gray, deeply and unevenly furrowed.
      twigs: Red to yellow-brown, hairy at the leaf joints and often snapping cleanly at the base, with small, pointed buds.
      habitat: Stream banks, seeps and lake edges, mostly below 5,500 ft.
    similar:
      Salix lasiandra: Leaves have long tails, and warty glands where the blade joins the stalk.
      Salix lasiolepis: Leaves are widest beyond the middle, the bark is smooth, and the catkins come first.
      Salix gooddingii: Leaves are narrower and green beneath.
  - id: 905
    latin: Salix lasiandra
    name: Pacific willow
    other_names: [Whiplash willow, Western shining willow, Yellow tree willow]
    synonyms: [Salix lucida subsp. lasiandra, Salix lucida subsp. caudata, Salix caudata]
    states: AZ CA CO ID MT NM NV OR SD UT WA WY
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [10, 60], spread: 0.7, stems: 3}
    leaf: {length_in: [2, 6.5], outline: lance, ratio: 5, margin: fine, tip: taper, base: round, stalk: 0.11, color: dark, underside: [pale, green], details: glossy}
    flower: {size_in: 2}
    fruit: {size_in: 2.8}
    bark: {type: furrowed, color: gray-brown, twig: yellow}
    account:
      look_for: Glossy leaves drawn out to a whiplike tip, with a few tiny knobs where the blade meets the stalk.
      description: The tallest native willow of the Northwest, a ragged, often many-trunked tree of river sloughs whose yellow twigs glow in winter. In the Rockies and Great Basin it is more often a big shrub, called whiplash willow, with leaves that are green on both sides. Beavers fell it readily, and the stumps answer with shoots several feet long in a single summer.
      size: From 10 to 20 ft tall inland to 40 or even 60 ft in coastal valleys.
      leaves: Alternate, 2 to 6½ in long and closely fine-toothed, whitish beneath on coastal trees. Rounded leafy flaps (stipules) sit at the base on strong shoots.
      flowers: Thick, bright yellow catkins 1 to 3 in long, on leafy stalks from April to June.
      fruit: Smooth, light brown capsules in spikes up to 4 in long.
      bark: Gray-brown to blackish, furrowed on older trunks.
      twigs: Shiny yellow to orange-brown, with blunt buds shaped like a duck's bill.
      habitat: Riverbanks, floodplains, lake shores and wet meadows, from sea level to about 9,000 ft.
    similar:
      Salix laevigata: Leafstalks usually lack glands, and the buds are pointed.
      Salix amygdaloides: Leaves are dull yellow-green and dangle on thin stalks.
  - id: 906
    latin: Salix lasiolepis
    name: Arroyo willow
    states: AZ CA ID NM NV OR TX UT WA
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [8, 35], spread: 1.05, stems: 6}
    leaf: {length_in: [1.5, 5], outline: [oblanceolate, oblong, elliptic], ratio: 4.6, margin: [entire, wavy, fine], tip: [acute, round], stalk: 0.1, color: dark, underside: [pale, hairy], details: [rolled, glossy]}
    flower: {color: [yellow, gray], size_in: 1.8, details: bare-twig}
    fruit: {size_in: 2}
    bark: {type: smooth, color: gray, twig: yellow}
    account:
      look_for: Strap-shaped leaves, widest beyond the middle and pale beneath, often studded with red blisterlike galls.
      description: The most common willow in lowland California, filling gullies and creek beds that may be dry by summer. It grows as a billowing, many-stemmed shrub or small tree. Near the coast it can hold leaves until its catkins appear in midwinter. The galls are the work of a small sawfly.
      size: Usually 8 to 20 ft tall, sometimes 35 ft.
      leaves: Alternate, 1½ to 5 in long, dark and shiny above, with slightly rolled edges that are smooth or unevenly toothed.
      flowers: Nearly stalkless catkins 1 to 3 in long with dark, woolly scales, on bare twigs from January to April.
      fruit: Hairless dark green capsules, densely packed, opening in spring.
      bark: Smooth and pale gray, shallowly cracked only on old trunks.
      twigs: Yellowish to red-brown, flexible and often velvety.
      habitat: Arroyos, stream banks, springs, marsh edges and coastal bluffs, up to about 8,000 ft.
    similar:
      Salix laevigata: A furrow-barked tree with leaves widest below the middle and catkins on leafy shoots.
      Salix scouleriana: Leaves are shorter and broader, and the capsules are hairy.
      Baccharis salicifolia: Leaves are green on both sides, sticky and resin-scented.
  - id: 907
    latin: Salix lemmonii
    name: Lemmon's willow
    other_names: [Lemmon willow]
    states: CA CO ID MT NV OR WA WY
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [3, 15], spread: 1.15, stems: 14}
    leaf: {length_in: [1.5, 4], outline: [lance, elliptic, oblanceolate], ratio: 5, margin: [entire, fine], tip: [acute, taper], stalk: 0.12, color: green, underside: [pale, hairy], details: glossy}
    flower: {size_in: 0.9}
    fruit: {size_in: 1.4, details: hairy}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: A rounded meadow willow with narrow, shiny green leaves, pale beneath, on slim and often waxy twigs.
      description: Among the most abundant willows of the high Sierra Nevada and the east side of the Cascades, and scattered from there to the Rockies. It prefers sandy or gravelly banks a little above the wettest ground. Willow flycatchers and Wilson's warblers nest in its crowded, crooked stems.
      size: Usually 3 to 10 ft tall, occasionally 15 ft.
      leaves: Alternate, 1½ to 4 in long, pointed at both ends and untoothed or nearly so. The underside has sparse flat hairs, some of them rust-colored.
      flowers: Catkins about 1 in long with blackish scales, just before or with the leaves in May and June.
      fruit: Silky, stalked capsules in spikes 1 to 2 in long.
      bark: Smooth and dull gray-brown.
      twigs: Yellowish to red-brown and nearly hairless, often with a thin bluish film in their second year.
      habitat: Stream banks, lake shores and meadows among lodgepole pine, mostly at 4,500 to 10,500 ft.
    similar:
      Salix geyeriana: Leaves are smaller and gray-silky on both sides, and the round catkins have pale scales.
      Salix drummondiana: Leaves are densely silver-haired beneath.
      Salix boothii: Leaves are green beneath, and the capsules are hairless.
  - id: 908
    latin: Salix lucida
    name: Shining willow
    other_names: [Shiny willow]
    states: CT DE IA IL IN MA MD ME MI MN ND NH NJ NY OH PA RI SD VA VT WI WV
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [8, 25], spread: 0.85, stems: 4}
    leaf: {length_in: [2, 6], outline: [lance, ovate], ratio: 3.5, margin: fine, tip: taper, base: round, stalk: 0.1, color: dark, underside: green, details: glossy}
    flower: {size_in: 1.5}
    fruit: {size_in: 1.8}
    bark: {type: smooth, color: brown, twig: orange}
    account:
      look_for: Leaves that look varnished, green on both sides and drawn out into a long, thin tail.
      description: The handsomest of the northeastern willows, a tall shrub or short-trunked tree whose foliage glitters across a marsh. It grows as scattered plants among alders and other willows instead of in pure thickets. The planted bay willow of Europe is similar, but its leaves are short-pointed.
      size: Usually 8 to 15 ft tall, rarely 25 ft.
      leaves: Alternate, 2 to 6 in long and up to 1½ in wide, firm and finely toothed, with a cluster of tiny glands at the top of the stalk.
      flowers: Plump golden catkins 1 to 2 in long on leafy shoots in May, after the pussy willows have finished.
      fruit: Hairless, pale brown capsules that open in June.
      bark: Smooth and olive to reddish brown, lightly furrowed with age.
      twigs: Highly polished, yellow-brown to chestnut.
      habitat: Lake shores, stream banks, swamp edges, fens and wet ditches.
    similar:
      Salix amygdaloides: Leaves are dull above and whitish beneath.
      Salix eriocephala: Leaves are pale beneath, with no tail and no glands on the stalk.
      Salix nigra: Leaves are much narrower and less glossy.
  - id: 909
    latin: Salix lutea
    name: Yellow willow
    synonyms: [Salix eriocephala var. watsonii, Salix rigida var. watsonii]
    states: AZ CA CO ID KS MT ND NE NV OR SD UT WY
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [8, 23], spread: 0.95, stems: 8}
    leaf: {length_in: [1.5, 4], outline: [lance, elliptic, oblong], ratio: 3.7, margin: [fine, entire], tip: [acute, taper], base: round, stalk: 0.15, color: yellow-green, underside: pale}
    flower: {size_in: 1.3}
    fruit: {size_in: 1.8}
    bark: {type: smooth, color: light-gray, twig: yellow}
    account:
      look_for: A big valley willow with silvery gray branches, yellow twigs and hairless leaves that are pale beneath.
      description: The usual clump-forming willow along rivers in sagebrush country, standing in rounded masses behind the fringe of coyote willow. Higher in the mountains it gives way to Booth's willow. It belongs to a knot of close relatives that some botanists unite with the heart-leaved willow of the East.
      size: Usually 8 to 16 ft tall, occasionally a small tree of 23 ft.
      leaves: Alternate, 1½ to 4 in long, with a rounded base and fine, sometimes faint teeth. Vigorous shoots have small rounded flaps (stipules) at each leaf.
      flowers: Almost stalkless catkins 1 to 2 in long with small brown scales, as the buds break in April and May.
      fruit: Smooth, slender-stalked capsules, green or reddish, ripe by June.
      bark: Smooth and pale gray to nearly white on the younger limbs, gray-brown and faintly fissured on the largest.
      twigs: Hairless and straw yellow, sometimes reddened on the sunny side.
      habitat: Stream banks, ditches and wet meadows from the plains and basins up to about 9,000 ft.
    similar:
      Salix boothii: Leaves are green beneath, without wax.
      Salix monticola: Leaves are broader, the capsules are almost stalkless, and it grows higher.
      Salix amygdaloides: A tree with drooping, long-tailed leaves.
  - id: 910
    latin: Salix monticola
    name: Mountain willow
    other_names: [Park willow, Rocky Mountain willow, Serviceberry willow]
    states: AZ CO NM UT WY
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [6, 20], spread: 1.1, stems: 12, density: dense}
    leaf: {length_in: [1.3, 3.5], outline: [elliptic, ovate, lance, obovate], ratio: 2.7, margin: [fine, scalloped, wavy], tip: [acute, taper], base: round, stalk: 0.15, color: green, underside: pale}
    flower: {color: [yellow, gray], size_in: 1.2, details: bare-twig}
    fruit: {size_in: 1.8}
    bark: {color: gray, twig: yellow}
    account:
      look_for: A tall, yellow-twigged mountain willow with fairly broad, finely toothed leaves that are waxy pale beneath.
      description: The most common tall willow at middle elevations in Colorado, where it fills the open valleys known as parks. Its rounded clumps merge into thickets laced with beaver channels and moose trails. In late winter the massed twigs color whole valley floors gold and orange.
      size: Usually 6 to 13 ft tall, sometimes 20 ft.
      leaves: Alternate, about 1¼ to 3½ in long and widest near the middle, hairless when grown, with small, blunt teeth or a merely wavy edge.
      flowers: Catkins 1 to 1½ in long with dark, long-haired scales, opening slightly ahead of the leaves in May.
      fruit: Hairless, very short-stalked capsules crowded in spikes up to 2½ in long.
      bark: Gray or yellowish gray and smooth.
      twigs: Yellow-green to orange, often blotched with red-brown.
      habitat: Stream banks, wet meadows and seeps of the southern Rockies, mostly at 7,000 to 10,500 ft.
    similar:
      Salix boothii: Leaves are narrower and equally green on both sides.
      Salix planifolia: Leaves are untoothed, on glossy dark red twigs, and the capsules are silky.
      Salix bebbiana: Leaves are gray-hairy and wrinkled, with few teeth.
  - id: 911
    latin: Salix nigra
    name: Black willow
    other_names: [Swamp willow, Gulf black willow]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [30, 100], spread: 0.8, stems: 2, details: crooked}
    leaf: {length_in: [3, 6], outline: [lance, linear], ratio: 8.5, margin: fine, tip: taper, stalk: 0.06, color: light, underside: green}
    flower: {size_in: 2}
    fruit: {size_in: 2.4}
    bark: {type: furrowed, color: dark-brown, twig: red-brown, relief: coarse}
    account:
      look_for: Dark, shaggy, leaning trunks at the water's edge, under a feathery crown of narrow leaves that are green on both sides.
      description: The largest American willow and the only one cut much for lumber. In most places it is a sprawling tree with several trunks, but on the lower Mississippi it grows tall and straight. Twigs snapped off by wind or flood take root in the mud downstream. The introduced weeping, white and crack willows all have leaves that are whitish beneath.
      size: Usually 30 to 60 ft tall, reaching 100 ft in southern bottomland, with trunks 1 to 3 ft thick.
      leaves: Alternate, 3 to 6 in long and about ½ in wide, finely toothed, with a long tip that often curves like a sickle. Small leafy flaps (stipules) clasp strong shoots.
      flowers: Slim yellow catkins 1 to 3 in long, with the new leaves from March to June.
      fruit: Hairless, vase-shaped capsules under ¼ in long that release silky seeds in late spring.
      bark: Dark brown to blackish, with deep furrows and flaking, forking ridges.
      twigs: Thin, red-brown to yellowish, and very brittle at the base.
      habitat: Riverbanks, pond edges, swamps and ditches, always in full sun.
    similar:
      Salix caroliniana: Leaves are bluish white beneath.
      Salix amygdaloides: Leaves are broader, pale beneath and hang on long stalks.
      Salix interior: A thicket-forming shrub whose leaves have widely spaced teeth.
  - id: 912
    latin: Salix pedicellaris
    name: Bog willow
    synonyms: [Salix myrtilloides var. pedicellaris]
    states: CT IA ID IL IN MA ME MI MN ND NH NJ NY OH OR PA RI VT WA WI
    frequency: scarce
    plant: {habit: shrub, form: open, height_ft: [1, 5], spread: 0.9, stems: 4, density: sparse}
    leaf: {length_in: [0.8, 2.5], outline: [oblong, elliptic, oblanceolate], ratio: 3, margin: entire, tip: [round, acute], stalk: 0.1, color: blue-green, underside: pale, details: rolled}
    flower: {color: [yellow, yellow-green, red], size_in: 0.7}
    fruit: {color: [white, red, tan], size_in: 1.1}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: A knee-high, entirely hairless willow on a bog mat, with small, blunt, smooth-edged blue-green leaves.
      description: This sparse little shrub looks more like a member of the heath family than a willow until its catkins show. Its stems creep through the moss, rooting as they go, and send up a few thin shoots among the sedges. It disappears when peatlands are drained or shaded over.
      size: A low willow of 1 to 3 ft, rarely reaching 5 ft.
      leaves: Alternate, slightly leathery and ¾ to 2½ in long, with a fine net of veins, narrowly rolled edges and a waxy white underside.
      flowers: Loose yellowish or red-tinged catkins ½ to 1 in long at the ends of leafy shoots, in May and June.
      fruit: Smooth capsules, often red or purplish before they turn tan, each on a distinct stalk.
      bark: Gray-brown and smooth, on stems seldom thicker than a pencil.
      twigs: Yellowish to red-brown, with one scale to each bud.
      habitat: Open fens, sphagnum bogs and floating sedge mats.
    similar:
      Andromeda polifolia: Leaves are evergreen, narrower and tightly rolled, and the flowers are pink urns.
      Salix candida: Leaves and twigs are white-woolly.
      Myrica gale: Leaves are fragrant and toothed at the tip.
  - id: 913
    latin: Salix petiolaris
    name: Meadow willow
    other_names: [Slender willow, Skeleton-leaf willow]
    synonyms: [Salix gracilis]
    states: CO CT IA IL IN MA ME MI MN ND NE NH NJ NY OH PA RI SD VT WI
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [4, 23], spread: 0.9, stems: 16}
    leaf: {length_in: [1, 4.5], outline: [lance, linear], ratio: 6.5, margin: [fine, entire], tip: [acute, taper], stalk: 0.1, color: green, underside: [pale, hairy]}
    flower: {size_in: 0.8}
    fruit: {size_in: 1.2, details: [beaked, hairy]}
    bark: {color: gray-brown, twig: purple}
    account:
      look_for: A broomlike clump of thin purplish stems with narrow, upward-pointing leaves that are whitish beneath.
      description: One of the most plentiful shrubs in the sedge meadows of the upper Midwest, where it mixes with red-osier dogwood and pussy willow. Its fine, erect twigs give it a neat, rounded top. Yellow warblers and alder flycatchers nest in the clumps.
      size: Usually 4 to 10 ft tall, seldom 23 ft.
      leaves: Alternate, 1 to 4½ in long and about ½ in wide, with small teeth that fade out toward the base. They are silky when young, often with some rusty hairs, mostly smooth later, and have no leafy flaps at the stalk.
      flowers: Short catkins, ½ to 1 in long, with brown scales, as the leaves emerge in April and May.
      fruit: Slender, beaked, thinly silky capsules in loose spikes up to 1½ in long.
      bark: Smooth and gray-brown.
      twigs: Flexible, yellow-green at first and then dark red to purple.
      habitat: Wet meadows, low prairies, fens and lake shores, in full sun.
    similar:
      Salix sericea: Leaves stay silvery beneath and are toothed to the base, and the twigs snap off easily.
      Salix interior: Spreads in colonies, with almost stalkless leaves that are green beneath.
      Salix eriocephala: Leaves are wider and round-based, with large leafy flaps at the stalk.
  - id: 914
    latin: Salix planifolia
    name: Planeleaf willow
    other_names: [Diamondleaf willow, Tea-leaved willow]
    synonyms: [Salix phylicifolia subsp. planifolia, Salix monica]
    states: AZ CA CO ID ME MI MN MT NH NM NV OR SD UT VT WA WI WY
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [1, 30], spread: 1.5, density: dense}
    leaf: {length_in: [1, 2.5], outline: [elliptic, oblanceolate, obovate], ratio: 2.6, margin: [entire, fine], tip: acute, stalk: 0.13, color: dark, underside: pale, details: glossy}
    flower: {color: [gray, yellow], size_in: 1, details: bare-twig}
    fruit: {size_in: 1.6, details: hairy}
    bark: {color: gray-brown, twig: red}
    account:
      look_for: Polished dark red twigs and small, flat, glossy leaves that are waxy white beneath.
      description: The willow that carpets the wettest ground in high Rocky Mountain basins, knee high at timberline and over head high in the valleys below. Its thickets hide streams and deep mud, and feed moose, elk and ptarmigan. In the East it grows only near Lake Superior and on a few New England summits.
      size: Usually 1 to 6 ft tall, reaching 13 ft at lower elevations and exceptionally 30 ft.
      leaves: Alternate, hairless and 1 to 2½ in long, pointed at both ends, with closely parallel side veins and smooth or barely toothed edges.
      flowers: Stalkless, silky catkins about 1 in long with black scales, appearing as the snow melts from May to July.
      fruit: Short-haired capsules in dense spikes of 1 to 2½ in.
      bark: Dark gray-brown and smooth.
      twigs: Shiny, red to purplish black, now and then with a trace of wax.
      habitat: Subalpine fens, lake margins and snowmelt streams, up to about 13,000 ft.
    similar:
      Salix brachycarpa: Leaves are gray and hairy on both sides.
      Salix monticola: Leaves are toothed, the twigs yellowish and the capsules hairless.
      Salix discolor: Leaves are larger and duller, with irregular teeth and veins.
  - id: 915
    latin: Salix pyrifolia
    name: Balsam willow
    synonyms: [Salix balsamifera]
    states: ME MI MN NH NY VT WI
    frequency: occasional
    plant: {habit: shrub, form: upright, height_ft: [3, 13], spread: 0.8, stems: 5}
    leaf: {length_in: [1.3, 4], outline: [ovate, elliptic, oblong], ratio: 2, margin: [fine, scalloped], tip: acute, base: heart, stalk: 0.22, color: dark, underside: pale, scent: faint, details: [glossy, red-stalk]}
    flower: {size_in: 1.5}
    fruit: {size_in: 2.8}
    bark: {color: gray, twig: red}
    account:
      look_for: A bog-edge willow with shiny red twigs and broad leaves, slightly heart-shaped at the base, that smell of balsam.
      description: With its oval, slender-stalked foliage this northern shrub is more often taken for a serviceberry or a pear than for a willow. The young leaves are thin, translucent and wine red. Their spicy scent can be faint when fresh, but lasts for years in dried ones.
      size: Usually 3 to 10 ft tall, occasionally 13 ft, in a loose clump of slender stems.
      leaves: Alternate, hairless and about 1¼ to 4 in long, with small, blunt teeth. By summer they are firm and dark, with a fine net of veins on the whitish underside.
      flowers: Catkins 1 to 2 in long with tawny scales, on short leafy shoots in May and early June.
      fruit: Smooth, long-stalked capsules, often tinged orange or purple, in loose spikes up to 3½ in long.
      bark: Smooth, thin and gray on the older stems.
      twigs: Glossy and bright red in winter, as are the buds.
      habitat: Margins of bogs, spruce and tamarack swamps, wet ditches and damp mountain thickets.
    similar:
      Salix discolor: Leaves taper at the base and have no scent, and the capsules are downy.
      Populus balsamifera: Saplings have long, gummy buds with several scales.
      Amelanchier bartramiana: Has white-petaled flowers, berries and slim, many-scaled buds.
  - id: 916
    latin: Salix scouleriana
    name: Scouler's willow
    other_names: [Fire willow, Scouler willow, Nuttall willow, Mountain pussy willow]
    synonyms: [Salix nuttallii]
    states: AZ CA CO ID MT NM NV OR SD UT WA WY
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [8, 65], spread: 0.7, stems: 4}
    leaf: {length_in: [1.3, 5], outline: [obovate, oblanceolate, elliptic], ratio: 2.5, margin: [entire, wavy, scalloped], tip: [round, acute], stalk: 0.11, color: dark, underside: [pale, rusty, hairy], details: rolled}
    flower: {color: [gray, yellow], size_in: 1.2, details: bare-twig}
    fruit: {size_in: 1.9, details: [beaked, hairy]}
    bark: {type: smooth, color: gray, twig: tan}
    account:
      look_for: A willow on a forested hillside, away from water, with blunt leaves that are widest near the tip.
      description: The upland willow of the West, scattered through conifer forest and quick to fill burns and clearcuts with its windblown seed. Inland it is a tall, vase-shaped shrub, and near the coast a slim tree. It is first-rate browse for elk, deer and moose.
      size: Usually 8 to 30 ft tall, rarely 65 ft.
      leaves: Alternate, about 1¼ to 5 in long, with a wedge-shaped base and smooth or slightly wavy edges that roll under. The pale underside usually glints with short rusty hairs.
      flowers: Fat, furry, black-scaled catkins 1 to 2 in long, well before the leaves, from February on the coast to June in the mountains.
      fruit: Silky, long-beaked capsules in spikes up to 2½ in long.
      bark: Gray and smooth, with broad, flat ridges on old trunks.
      twigs: Yellowish brown and velvety, with a skunky smell when the bark is scraped.
      habitat: Open forest, old burns, road cuts and avalanche paths, from sea level to about 11,000 ft.
    similar:
      Salix sitchensis: Leaves are satiny silver beneath, never rusty, and it keeps near water.
      Salix bebbiana: Leaves are widest at the middle, and the loose catkins have pale scales.
      Salix lasiolepis: Leaves are longer and narrower, and the capsules are hairless.
  - id: 917
    latin: Salix sericea
    name: Silky willow
    other_names: [Satin willow]
    states: AL AR CT DC DE GA IA IL IN KY MA MD ME MI MN MO NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [5, 13], spread: 1, stems: 9}
    leaf: {length_in: [2, 4.5], outline: [lance, elliptic], ratio: 5, margin: fine, tip: [taper, acute], stalk: 0.1, color: dark, underside: [white-felt, hairy, pale]}
    flower: {color: [gray, yellow, yellow-green], size_in: 1, details: bare-twig}
    fruit: {size_in: 1.2, details: hairy}
    bark: {color: gray, twig: purple}
    account:
      look_for: Narrow, finely toothed dark leaves whose undersides shimmer like silk when tilted in the light.
      description: The common shrub willow of Appalachian creeks and seeps, found from New England to the Ozarks and usually near moving water. Its branches are tough along their length yet snap off at the base, then float away and root. It is often planted as live stakes to mend eroding banks.
      size: Clumps are 5 to 10 ft tall, sometimes 13 ft.
      leaves: Alternate, 2 to 4½ in long, tapered at both ends and toothed along the whole edge. Short, straight silver hairs lie flat beneath, all pointing one way.
      flowers: Small, dark-scaled catkins about 1 in long, just before the leaves from March to May.
      fruit: Short, blunt, silvery capsules in tight spikes up to 1½ in long.
      bark: Gray and smooth on the main stems.
      twigs: Slender, purplish to red-brown, and lightly downy at the tips.
      habitat: Rocky stream banks, springheads, boggy meadows and ditches.
    similar:
      Salix petiolaris: Leaves lose most of their silk and lack teeth near the base, and the capsules are long-beaked.
      Salix eriocephala: Leaves are round-based, with large leafy flaps at the stalk, and the capsules are hairless.
  - id: 918
    latin: Salix sitchensis
    name: Sitka willow
    other_names: [Satin willow, Coulter willow]
    synonyms: [Salix coulteri]
    states: CA ID MT OR WA
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 26], spread: 0.95, stems: 6}
    leaf: {length_in: [1.5, 4], outline: [obovate, oblanceolate, elliptic], ratio: 2.7, margin: [entire, wavy, fine], tip: [round, acute], stalk: 0.11, color: dark, underside: [white-felt, hairy], details: rolled}
    flower: {color: [yellow, gray], size_in: 2}
    fruit: {size_in: 2.8, details: hairy}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: Broad-tipped leaves with a pearly, satin sheen beneath that shifts as the leaf is turned.
      description: One of the most common streamside willows west of the Cascades, and among the first shrubs to take hold on gravel bars and ground left by glaciers. It is widely planted to shade salmon streams. Each male flower has a single stamen, where nearly all other willows have two or more.
      size: Usually 6 to 18 ft tall, occasionally a tree of 26 ft.
      leaves: Alternate, 1½ to 4 in long, dark with sunken veins above, the smooth edges rolled under near the base. Some California plants are woolly beneath instead of silky.
      flowers: Slender catkins 1½ to 2½ in long, just before or with the leaves from March to May.
      fruit: Small silky capsules in narrow spikes up to 4 in long.
      bark: Smooth and gray, a little scaly in age.
      twigs: Red-brown under gray velvet, and brittle where they join.
      habitat: Stream banks, lake shores, tidal swamps and moist clearings, mostly below 6,000 ft.
    similar:
      Salix scouleriana: Leaves are waxy beneath, with sparse, often rusty hairs.
      Salix hookeriana: Leaves are wider and loosely woolly, on much stouter twigs.
      Salix drummondiana: Leaves are narrower, and the twigs have a bluish wax.
