shared:
  plant: {habit: tree}
  leaf: {type: pinnate, arrangement: alternate, persistence: deciduous, margin: [fine, toothed], tip: [taper, acute], base: wedge, autumn: yellow, scent: faint}
  flower: {color: [yellow-green], type: catkin, posture: hanging, count: 3, details: loose}
  fruit: {type: husk, color: [brown, green], parts: 4}
species:
  - id: 541
    latin: Carya aquatica
    name: Water hickory
    other_names: [Bitter pecan, Swamp hickory]
    states: AL AR FL GA IL IN KY LA MO MS NC OK SC TN TX VA
    frequency: occasional
    plant: {form: oval, height_ft: [50, 100], spread: 0.5, bare_trunk: 0.4, details: buttressed}
    leaf: {length_in: [9, 16], outline: lance, ratio: 4.2, margin: [fine, entire], tip: taper, base: oblique, leaflets: [7, 17], leaflet_in: 3.5, color: dark, underside: [green, hairy]}
    flower: {size_in: 3}
    fruit: {color: [brown, green, black], size_in: 1.25, ratio: 1.25, count: 3, cluster: head, details: ribbed}
    bark: {type: shaggy, color: gray-brown, inner: red-brown, twig: red-brown}
    account:
      look_for: A swamp tree with many narrow, sickle-shaped leaflets and distinctly flattened nuts in thin, winged husks.
      description: No other hickory stands so much flooding. It leafs out late, after the winter water has begun to drop, and shares the lowest clay flats with overcup oak. The tall trunk and upright branches resemble those of a slim pecan, with which it crosses. Its nuts float, and wood ducks and squirrels take some.
      size: Usually 50 to 80 ft tall, reaching 100 ft, with a trunk about 2 ft thick.
      leaves: Alternate, 9 to 16 in long, with 7 to 17 curved, lance-shaped leaflets, usually 9 or 11, each 2 to 5 in long. The teeth are fine and sometimes barely visible.
      flowers: Yellow-green male catkins about 3 in long hang in threes during April and May.
      fruit: Egg-shaped but compressed, 1 to 1½ in long, with four low wings, ripening dark brown to almost black. The nut inside is dark red-brown and wrinkled.
      bark: Light gray-brown, splitting into long, loose, red-tinged scales.
      twigs: Slender, with flattened dark brown buds whose yellow specks soon wear off.
      habitat: River swamps, sloughs and poorly drained bottoms of the Coastal Plain and Mississippi Valley.
    similar:
      Carya illinoinensis: The nut is oblong, smooth and round in section, and the leaflets are more coarsely toothed.
      Carya cordiformis: Buds are sulfur yellow, and there are usually only 7 or 9 leaflets.
  - id: 542
    latin: Carya cordiformis
    name: Bitternut hickory
    other_names: [Yellowbud hickory, Swamp hickory]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {form: oval, height_ft: [50, 115], spread: 0.6, bare_trunk: 0.38}
    leaf: {length_in: [6, 14], outline: [lance, elliptic], ratio: 3.2, leaflets: [5, 11], leaflet_in: 4, color: green, underside: [green, hairy], details: graded}
    flower: {size_in: 3.5}
    fruit: {color: [yellow-green, brown], size_in: 1, ratio: 1.05, count: 2, cluster: head, details: [ribbed, beaked]}
    bark: {type: interlacing, color: gray, twig: gray-brown, relief: fine}
    account:
      look_for: Slender, powdery, sulfur-yellow buds, visible nearly all year at the tips of the twigs.
      description: The most evenly widespread of the hickories, and the one that ranges farthest north. It belongs with the pecans, and is faster-growing, shorter-lived and more finely branched than the shagbark group. The clean trunk rises to a crown that is widest near the top. Squirrels leave its tannin-laden nuts until last.
      size: Commonly 50 to 80 ft tall, sometimes over 100 ft, with a trunk 1 to 2½ ft thick.
      leaves: Alternate and 6 to 14 in long, with 7 or 9 (occasionally 5 or 11) toothed, lance-shaped leaflets, bright green above and lightly downy beneath. The end leaflet has almost no stalk.
      flowers: Green male catkins 3 to 4 in long, three to a stalk, appear from April to early June when the leaves are half grown.
      fruit: Nearly round, sharp-tipped and about 1 in long. The thin, yellow-scurfy husk has four narrow wings on its outer half.
      bark: Gray and tight, smooth for many years, then netted with shallow ridges; never shaggy.
      twigs: Thin for a hickory, greenish to gray-brown, with pale pores.
      habitat: Moist bottomlands, stream terraces and rich slopes, and drier uplands in the North.
    similar:
      Carya glabra: Usually has five leaflets, with small brown buds and a pear-shaped, wingless husk.
      Carya illinoinensis: Has 9 to 17 curved leaflets, brownish buds and an oblong nut.
      Fraxinus pennsylvanica: Leaves are opposite, and the fruit is a winged key.
  - id: 543
    latin: Carya floridana
    name: Scrub hickory
    other_names: [Florida hickory]
    states: FL
    frequency: occasional
    plant: {habit: [tree, shrub], form: irregular, height_ft: [10, 80], spread: 0.8, stems: 3}
    leaf: {length_in: [6, 12], outline: [elliptic, lance, obovate, ovate], ratio: 2.6, margin: [toothed, coarse, fine], leaflets: [3, 7], leaflet_in: 3, color: yellow-green, underside: rusty, details: graded}
    flower: {size_in: 2}
    fruit: {size_in: 1.25, ratio: 1.25, details: pear}
    bark: {type: interlacing, color: gray, twig: cinnamon, relief: fine}
    account:
      look_for: A small, often many-trunked hickory of white sand, with rust-colored scales on its buds and leaf undersides.
      description: Found only in central Florida, where it is one of the few trees in the evergreen scrub to go bare in winter. Fire kills it to the ground and it returns as a clump of sprouts, so only long-unburned plants reach tree size.
      size: Usually 10 to 25 ft tall, exceptionally 80 ft.
      leaves: Alternate and 6 to 12 in long, with 3 to 7 toothed, yellowish green leaflets, most often five. New growth looks dusted with rust.
      flowers: Scurfy greenish catkins about 2 in long come with the new leaves in March and April.
      fruit: Pear-shaped to round and about 1¼ in long, with a thin bronze husk that splits slowly from a thick-shelled nut.
      bark: Gray and fairly smooth, developing low, interwoven ridges.
      twigs: Slender and reddish brown, with small egg-shaped buds.
      habitat: Sand pine and oak scrub on ancient dunes, especially the Lake Wales and Atlantic coastal ridges.
    similar:
      Carya glabra: A taller tree of hammocks, with larger leaflets that are green beneath.
  - id: 544
    latin: Carya glabra
    name: Pignut hickory
    other_names: [Pignut, Smoothbark hickory, Broom hickory]
    synonyms: [Carya leiodermis, Carya porcina]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD MI MO MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WV
    frequency: common
    plant: {form: oval, height_ft: [50, 100], spread: 0.5}
    leaf: {length_in: [8, 12], outline: [elliptic, lance, obovate], ratio: 2.7, leaflets: [5, 7], leaflet_in: 4.5, color: green, underside: green, details: graded}
    flower: {size_in: 2.5}
    fruit: {size_in: 1.25, ratio: 1.3, details: pear}
    bark: {type: interlacing, color: gray, twig: red-brown}
    account:
      look_for: Five hairless leaflets on a smooth green stalk, and fig-shaped nuts whose thin husks open only partway.
      description: A standard member of the oak and hickory forest on dry hills, with a narrow crown of short, twisting branches, the lowest ones drooping. Almost every part is smooth and slim for a hickory. Settlers left the nuts to their hogs and split the tough wood into brooms. It turns a deep gold in mid-fall.
      size: Usually 50 to 80 ft tall, sometimes 100 ft, with a trunk 1 to 3 ft thick.
      leaves: Alternate and 8 to 12 in long, with 5 or less often 7 finely toothed leaflets. The outer three are the largest, at 4 to 6 in.
      flowers: Slim yellowish catkins 2 to 3 in long droop from the base of new shoots in April and May.
      fruit: About 1 to 1½ in long, narrowed to a short neck. The shiny husk usually clings to the unribbed tan nut after it falls.
      bark: Gray and firm, with shallow ridges that cross in a diamond pattern.
      twigs: Hairless and red-brown, with an end bud under ½ in long.
      habitat: Dry ridges and upland slopes; also moist hammocks in the Deep South.
    similar:
      Carya ovalis: Usually has seven leaflets on a red-based stalk, and the husk splits to the bottom.
      Carya tomentosa: Leafstalks are densely hairy, and the twigs and husks are thick.
      Fraxinus americana: Leaves and twigs are in opposite pairs.
  - id: 545
    latin: Carya illinoinensis
    name: Pecan
    synonyms: [Carya pecan, Carya illinoensis]
    states: AL AR IA IL IN KS KY LA MO MS OH OK TN TX
    frequency: common
    plant: {form: vase, height_ft: [70, 140], spread: 0.8, details: massive}
    leaf: {length_in: [12, 20], outline: lance, ratio: 3.4, margin: [toothed, fine, double], tip: taper, base: oblique, leaflets: [9, 17], leaflet_in: 4.5, color: yellow-green, underside: [green, hairy]}
    flower: {size_in: 5}
    fruit: {size_in: 1.7, ratio: 1.9, count: 4, cluster: head, details: ribbed}
    bark: {type: scaly, color: gray-brown, inner: red-brown, twig: gray-brown}
    account:
      look_for: Long leaves of many backward-curving leaflets, and clusters of oblong nuts in thin, four-ridged husks.
      description: The largest hickory and the state tree of Texas, with massive limbs that sweep up into a broad, open crown. It is native to the Mississippi Valley and the rivers of Texas and Oklahoma, but has been planted across the South and often runs wild near old farms. It is among the last trees to leaf out.
      size: Often 70 to 100 ft tall, reaching 140 ft, with a trunk 2 to 5 ft thick.
      leaves: Alternate and 12 to 20 in long, with 9 to 17 toothed, lance-shaped leaflets, each wider on one side of its midrib.
      flowers: Greenish male catkins 3 to 6 in long hang in thick tassels in April and May.
      fruit: A pointed, smooth brown nut 1 to 2 in long, streaked with black. The husks open in fall and often stay on the tree, empty, all winter.
      bark: Light brown to gray, with narrow ridges that flake into small scales.
      twigs: Fuzzy when young, freckled with orange pores, and ending in a yellowish brown bud.
      habitat: Deep, well-drained loam on riverbanks and floodplain ridges.
    similar:
      Carya aquatica: Nuts are flattened and wrinkled, and it grows in wetter swamps.
      Juglans nigra: The husk is round and does not split, and the pith is chambered.
      Carya cordiformis: Has bright yellow buds, fewer leaflets and a small round nut.
  - id: 546
    latin: Carya laciniosa
    name: Shellbark hickory
    other_names: [Kingnut, Big shellbark, Bigleaf shagbark hickory]
    states: AL AR DE GA IA IL IN KS KY LA MD MI MO MS NC NY OH OK PA SC TN TX VA WV
    frequency: scarce
    plant: {form: oval, height_ft: [60, 110], spread: 0.5, bare_trunk: 0.4}
    leaf: {length_in: [15, 24], outline: [obovate, oblanceolate, elliptic, ovate, lance], ratio: 2.4, leaflets: [5, 9], leaflet_in: 7, color: dark, underside: hairy, details: graded}
    flower: {size_in: 6}
    fruit: {size_in: 2.2, ratio: 1.15}
    bark: {type: shaggy, color: light-gray, twig: orange, relief: coarse}
    account:
      look_for: A shaggy bottomland hickory with seven big, velvety leaflets, orange-tan twigs and nuts the size of a hen's egg.
      description: Everything about this tree is like a shagbark enlarged, and its leaves and nuts are the biggest of any hickory. Old leafstalks often hang on through winter, curling from the twigs after the leaflets drop. Most of the rich Ohio Valley land it favored is now cropland.
      size: Generally 60 to 80 ft tall, up to 110 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate and 15 to 24 in long, with 5 to 9 finely toothed leaflets, nearly always seven, softly hairy across the underside.
      flowers: Yellow-green male catkins 5 to 8 in long, from late April to June.
      fruit: From 1¾ to 2¾ in long, with a very thick, woody husk that splits fully from a somewhat flattened, four- to six-ribbed nut.
      bark: Light gray, hanging in long, narrow, fairly straight plates.
      twigs: Very stout and pale orange-brown, with a loose-scaled end bud about 1 in long.
      habitat: Deep, fertile floodplains and wet flats that lie under water for a few weeks in spring.
    similar:
      Carya ovata: Usually has five nearly hairless leaflets, darker twigs and smaller nuts.
      Carya tomentosa: Bark is tight and ridged, and it grows on dry uplands.
  - id: 547
    latin: Carya myristiciformis
    name: Nutmeg hickory
    other_names: [Swamp hickory]
    states: AL AR GA LA MS NC OK SC TX
    frequency: scarce
    plant: {form: oval, height_ft: [50, 115], spread: 0.55}
    leaf: {length_in: [7, 14], outline: [elliptic, obovate, lance], ratio: 2.6, leaflets: [5, 9], leaflet_in: 4, color: dark, underside: [pale, white-felt, rusty], details: graded}
    flower: {size_in: 3}
    fruit: {size_in: 1.25, ratio: 1.4, details: ribbed}
    bark: {type: scaly, color: gray-brown, inner: red-brown, twig: tan}
    account:
      look_for: Leaflets with a metallic sheen beneath, silver in spring and bronze by late summer.
      description: The rarest of the widespread hickories, scattered in small, far-apart stands from the Carolina coast to Texas, and frequent only in the Black Belt of Alabama and Mississippi. Minute shining scales coat its young parts, so that the crown glints when wind turns the leaves. It links the two halves of its genus, having the winged husk of a pecan but the broad leaflets of a shagbark.
      size: About 50 to 80 ft tall, at most 115 ft, with a trunk up to 2 ft thick.
      leaves: Alternate and 7 to 14 in long, with 5 to 9 thin, toothed leaflets that are dark green on top.
      flowers: Brown-scurfy greenish catkins about 3 in long, in April or May.
      fruit: Oval and about 1¼ in long, with a thin husk winged to the base. The hard, red-brown nut is streaked with gray, like a nutmeg.
      bark: Gray-brown, loosening in thin scales or strips.
      twigs: Slender, with golden scales and plump bronze buds.
      habitat: River bottoms, bluffs and moist prairie woods over chalk or marl.
    similar:
      Carya cordiformis: Buds are long and sulfur yellow, and the leaflets are plain green beneath.
      Carya aquatica: Leaflets are narrower, curved and more numerous, and the nut is flattened.
  - id: 548
    latin: Carya ovalis
    name: Red hickory
    other_names: [Sweet pignut hickory, False shagbark, Oval pignut hickory]
    synonyms: [Carya glabra var. odorata]
    states: AL AR CT DC DE FL GA IA IL IN KY LA MA MD MI MO MS NC NH NJ NY OH OK PA RI SC TN VA WI WV
    frequency: occasional
    plant: {form: oval, height_ft: [50, 100], spread: 0.55}
    leaf: {length_in: [8, 13], outline: [lance, elliptic, obovate], ratio: 2.8, leaflets: [5, 9], leaflet_in: 4.5, color: green, underside: [green, hairy], details: [graded, red-stalk]}
    flower: {size_in: 3.5}
    fruit: {size_in: 1.1, ratio: 1.2, details: warty}
    bark: {type: shaggy, color: gray, twig: red-brown, relief: fine}
    account:
      look_for: Seven smooth leaflets on a stalk flushed red at the base, above a trunk that is slightly shaggy.
      description: This upland tree looks like a pignut hickory on its way to becoming a shagbark. Many botanists treat it as a variety of pignut, and in summer some trees cannot be placed with certainty. The surest evidence lies on the ground in October, when its husks have come cleanly apart.
      size: Mostly 50 to 80 ft tall, up to 100 ft on good soil, with a straight trunk 2 to 3 ft thick.
      leaves: Alternate and 8 to 13 in long, with 7 (sometimes 5 or 9) finely toothed leaflets, scurfy as they unfold but hairless or nearly so by midsummer.
      flowers: Three-branched yellow-green catkins 3 to 4 in long, in late April or May.
      fruit: Oval, neckless and 1 to 1¼ in long. The thin, dull, minutely warty husk splits to the base along all four seams.
      bark: Gray and closely ridged in youth, later lifting in narrow, ragged strips.
      twigs: Slim, smooth and reddish, with a short, plump end bud.
      habitat: Dry to moist wooded slopes and ridgetops, often on more fertile soil than pignut.
    similar:
      Carya glabra: Has tight bark, five leaflets on a green stalk, and a necked husk that barely opens.
      Carya ovata: Bark plates are much larger, and the husk is up to ½ in thick.
  - id: 549
    latin: Carya ovata
    name: Shagbark hickory
    other_names: [Scalybark hickory, Carolina shagbark hickory]
    synonyms: [Carya carolinae-septentrionalis]
    states: AL AR CT DC DE GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {form: oval, height_ft: [60, 120], spread: 0.5, bare_trunk: 0.35}
    leaf: {length_in: [8, 14], outline: [obovate, elliptic], ratio: 2.2, leaflets: [5, 7], leaflet_in: 5.5, color: yellow-green, underside: [green, hairy], details: graded}
    flower: {size_in: 4.5}
    fruit: {size_in: 1.5, ratio: 0.95}
    bark: {type: shaggy, color: gray, twig: gray-brown, relief: coarse}
    account:
      look_for: Long gray plates of bark that curve away from the trunk at both ends, and leaves with five broad leaflets.
      description: A mature shagbark can be named from across a field by its ragged trunk and tall, narrow crown. Bats roost and brown creepers nest behind the loose plates. In spring the bud scales swell and fold back like pink and yellow petals, and in fall the foliage turns a rich golden brown.
      size: Usually 60 to 80 ft tall, reaching 120 ft, with a trunk 1 to 3 ft thick.
      leaves: Alternate and 8 to 14 in long, with 5 or rarely 7 leaflets, the outer three much the largest. A lens shows a tiny tuft of hair on the teeth.
      flowers: Green male catkins 4 to 5 in long hang in threes beneath the new leaves in April or May.
      fruit: A ball 1¼ to 2 in across, whose husk, up to ½ in thick, falls in quarters from a pale, four-angled nut.
      bark: Smoke gray and very hard, in strips a foot or more long. Young trunks are smooth and faintly striped.
      twigs: Stout and gray-brown, with a large end bud clasped by loose, dark outer scales.
      habitat: Upland oak woods, pastures and well-drained bottomlands.
    similar:
      Carya laciniosa: Usually has seven velvety leaflets, orange-tan twigs and fruit over 2 in long.
      Carya ovalis: Bark is only a little ragged, and the small nut has a thin husk.
      Carya tomentosa: Bark is tight, and the 7 or 9 leaflets are woolly beneath.
  - id: 550
    latin: Carya pallida
    name: Sand hickory
    other_names: [Pale hickory, Pale-leaved hickory]
    states: AL AR DE FL GA IL IN KY LA MD MO MS NC NJ SC TN VA
    frequency: occasional
    plant: {form: oval, height_ft: [30, 95], spread: 0.6}
    leaf: {length_in: [7, 14], outline: [lance, elliptic, ovate, obovate], ratio: 3.2, leaflets: [5, 9], leaflet_in: 3.8, color: light, underside: [pale, hairy], scent: strong, details: graded}
    flower: {size_in: 3.5}
    fruit: {color: [brown, tan, red-brown, yellow-green], size_in: 1.1, ratio: 1.15, details: pear}
    bark: {type: interlacing, color: dark-gray, twig: red-brown, relief: coarse}
    account:
      look_for: Narrow leaflets that are silvery beneath, on a slender stalk dotted with separate tufts of curly hair.
      description: A modest hickory of poor, dry ground, usually mixed with pines and scrubby oaks. It combines the thin twigs of a pignut with the hairy, fragrant leaves of a mockernut, and is often passed over as one or the other. The pale foliage is most striking in spring.
      size: Usually 30 to 50 ft tall, up to 95 ft, with a trunk 1 to 2 ft thick.
      leaves: Alternate and 7 to 14 in long, with 5 to 9 long-pointed, finely toothed leaflets, typically seven. Tiny silver and amber scales cover the underside, and the leaf smells spicy when rubbed.
      flowers: Scaly, yellowish catkins 2 to 5 in long open in April and early May.
      fruit: Round to pear-shaped and ¾ to 1½ in long, with a thin, yellow-dusted husk that is slow to split.
      bark: Pale and smooth at first, becoming dark gray with deep diamond-shaped furrows.
      twigs: Thin and red-brown, with small buds flecked in yellow.
      habitat: Sandhills, old dunes and dry, rocky ridges, from the Coastal Plain to the lower mountains.
    similar:
      Carya tomentosa: Twigs are stout, the end bud is large, and the leafstalk is evenly woolly.
      Carya texana: Buds and young leaves are rusty instead of silvery.
      Carya glabra: Leafstalks are hairless, and the leaflets are green beneath.
  - id: 551
    latin: Carya texana
    name: Black hickory
    other_names: [Texas hickory, Buckley hickory, Ozark hickory]
    synonyms: [Carya buckleyi]
    states: AL AR IL IN KS KY LA MO MS OK TN TX
    frequency: common
    plant: {form: irregular, height_ft: [20, 80], spread: 0.6, details: crooked}
    leaf: {length_in: [6, 12], outline: [oblanceolate, lance, elliptic], ratio: 2.7, leaflets: [5, 9], leaflet_in: 4, color: dark, underside: [rusty, green], details: [graded, glossy]}
    flower: {size_in: 4}
    fruit: {size_in: 1.4, ratio: 1.1}
    bark: {type: blocky, color: dark-gray, twig: gray-brown, relief: coarse}
    account:
      look_for: A gnarled hickory of dry hills, with nearly black, blocky bark and rusty fuzz on its buds and young leaves.
      description: West of the Mississippi this takes the place of pignut hickory on the poorest uplands. It is the usual hickory among post and blackjack oaks in the Ozarks and the Cross Timbers, where it grows very slowly and carries a narrow crown of short, crooked, often drooping limbs.
      size: Commonly 20 to 50 ft tall, but up to 80 ft on deep sand, with a trunk 1 to 2 ft thick.
      leaves: Alternate and 6 to 12 in long, with 7 (sometimes 5 or 9) finely toothed leaflets, shiny dark green above. By summer the reddish hairs remain mostly along the veins beneath.
      flowers: Rusty-green catkins 3 to 5 in long, in April or May.
      fruit: Round or slightly pear-shaped and 1¼ to 1½ in long. The bronze, scaly husk is fairly thin and opens to the base.
      bark: Charcoal gray and tight, deeply furrowed and broken crosswise.
      twigs: Slender and reddish to gray-brown, tipped with a small, golden-rusty bud.
      habitat: Dry sandstone and chert ridges, glade margins and sandy woods on acid soil.
    similar:
      Carya glabra: Buds and leaves lack rusty hair, and there are usually five leaflets.
      Carya tomentosa: Has much thicker twigs, large pale buds and densely woolly leafstalks.
  - id: 552
    latin: Carya tomentosa
    name: Mockernut hickory
    other_names: [White hickory, Bigbud hickory, Mockernut]
    synonyms: [Carya alba]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD MI MO MS NC NH NJ NY OH OK PA RI SC TN TX VA WV
    frequency: common
    plant: {form: oval, height_ft: [50, 110], spread: 0.62}
    leaf: {length_in: [9, 18], outline: [obovate, elliptic, oblanceolate], ratio: 2.4, leaflets: [7, 9], leaflet_in: 5.5, color: yellow-green, underside: [hairy, rusty], scent: strong, details: graded}
    flower: {size_in: 4}
    fruit: {size_in: 1.75, ratio: 1.1}
    bark: {type: interlacing, color: gray, twig: gray-brown}
    account:
      look_for: Fragrant leaves with woolly stalks and undersides, on thick twigs that end in a big, pale, onion-shaped bud.
      description: The most abundant hickory of the southern uplands, straight-trunked and stiffly branched. Its name is a complaint, for the large fruit proves to be nearly all husk and shell. The strong wood, with its wide white sapwood, goes into tool handles. Saplings with oversized leaves are common under old-field pines.
      size: Typically 50 to 70 ft tall, occasionally over 100 ft, with a trunk about 2 ft thick.
      leaves: Alternate and 9 to 18 in long, with 7 or 9 finely toothed leaflets that give off a resinous, spicy smell when rubbed. They turn bright gold late in fall.
      flowers: Hairy yellow-green catkins 3 to 5 in long, from early April in the South to late May in the North.
      fruit: Round to oval and 1½ to 2 in long, with a husk about ¼ in thick around a four-angled, reddish tan nut.
      bark: Gray and tight, with rounded ridges braided into a net.
      twigs: Stout and downy. The end bud, up to ¾ in long, sheds its dark outer scales in autumn.
      habitat: Ridges, dry hillsides and sandy oak and pine woods.
    similar:
      Carya glabra: Twigs are slender, and the five leaflets and their stalk are hairless.
      Carya ovata: Bark peels in long plates, and there are usually five leaflets.
      Carya pallida: Twigs and buds are small, and the leaflets are silvery-scaled beneath.
