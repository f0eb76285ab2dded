id: tour-126020
region: gyeongbuk
lat: 36.393872
lng: 129.142064
address: 경상북도 청송군 주왕산면 공원길 169-7
importance: 3
category: nature
placeType: mountain
designation: scenic-site
isTop100: true
texts:
  ko:
    name: 주왕산국립공원
    description: 높이는 721미터에 그치지만, 화산재가 뜨거운 채로 굳어 생긴 절벽 덕에 한국의 3대 바위산으로 꼽힙니다. 중국에서 쫓겨 온 주왕이 이 골짜기의 굴에 숨었다는 전설이 이름으로 남았고, 1976년에 국립공원이 되었습니다. 입구의 대전사에서는 지붕 위로 솟은 기암을 먼저 올려다보십시오. 정상에 오르지 않아도 좋습니다. 계곡을 따라 완만한 길을 걸으면 바위벽이 양쪽에서 바짝 다가서는 용추협곡과 폭포에 닿습니다. 가을 단풍철에 특히 아름답습니다.
  en:
    name: Juwangsan National Park
    description: "Though only 721 metres high, Juwangsan counts among Korea's three great rock mountains, thanks to cliffs formed from hot volcanic ash welded into stone. Its name recalls King Ju, a legendary fugitive from China who hid in a cave here, and it became a national park in 1976. At Daejeonsa Temple, look up at the Giam pillars towering over the roofs. There is no need to climb the summit: an easy streamside path leads into narrow Yongchu Gorge and its waterfall, at their finest amid autumn leaves."
  ja:
    name: 周王山国立公園
    description: 標高は721メートルにすぎませんが、熱い火山灰が固まってできた断崖により、韓国三大岩山の一つに数えられます。中国から逃れた周王がこの谷の洞窟に隠れたという伝説が名の由来で、1976年に国立公園になりました。入口の大典寺では、屋根の上にそびえる旗岩を見上げてください。山頂を目指す必要はありません。渓流沿いの緩やかな道を行けば、岩壁が両側から迫る龍湫峡谷と滝に着きます。紅葉の季節は格別です。
  zh-Hans:
    name: 周王山国立公园
    description: 周王山海拔只有721米，却凭着炽热火山灰熔结而成的峭壁，名列韩国三大岩山之一。传说从中国逃来的周王曾藏身于山中洞穴，山因此得名，1976年这里成为国立公园。在入口处的大典寺，请抬头看看高耸于屋顶之上的旗岩。不必非得登顶，沿溪边平缓的小路前行，就能走进两壁夹峙的龙湫峡谷，见到瀑布，红叶时节景色最佳。
  es:
    name: Parque Nacional de Juwangsan
    description: 'Con solo 721 metros, el Juwangsan figura entre las tres grandes montañas rocosas de Corea por sus paredes de ceniza volcánica soldada. Su nombre recuerda al rey Ju, legendario fugitivo de China que se ocultó aquí en una cueva, y es parque nacional desde 1976. En el templo Daejeonsa, alce la vista hacia los pilares de Giam, que dominan los tejados. No hace falta subir a la cima: un camino fácil junto al arroyo lleva al estrecho desfiladero de Yongchu y su cascada, espléndidos en otoño.'
  pt:
    name: Parque Nacional de Juwangsan
    description: 'Com apenas 721 metros, o Juwangsan está entre as três grandes montanhas rochosas da Coreia, graças aos paredões de cinza vulcânica soldada. O nome lembra o rei Ju, lendário fugitivo da China que se escondeu numa gruta daqui, e a área é parque nacional desde 1976. No Templo Daejeonsa, erga os olhos para os pilares de Giam, acima dos telhados. Não é preciso ir ao cume: uma trilha fácil junto ao riacho leva à estreita garganta de Yongchu e sua cachoeira, mais belas no outono.'
  vi:
    name: Vườn quốc gia Juwangsan
    description: 'Chỉ cao 721 mét, Juwangsan vẫn là một trong ba núi đá nổi tiếng nhất Hàn Quốc nhờ những vách dựng do tro núi lửa nóng kết lại. Tên núi gắn với truyền thuyết vua Ju chạy từ Trung Quốc sang ẩn trong hang, và nơi đây thành vườn quốc gia năm 1976. Ở chùa Daejeonsa, hãy ngước nhìn các cột đá Giam sừng sững trên mái. Bạn không cần lên đỉnh: con đường dễ đi ven suối dẫn vào hẻm núi Yongchu và thác nước, đẹp nhất vào mùa lá đỏ.'
  th:
    name: อุทยานแห่งชาติชูวังซาน
    description: แม้สูงเพียง 721 เมตร ชูวังซานก็เป็นหนึ่งในสามภูเขาหินเลื่องชื่อของเกาหลี ด้วยหน้าผาที่เกิดจากเถ้าภูเขาไฟร้อนหลอมติดกัน ชื่อมาจากตำนานกษัตริย์ชูผู้หนีจากจีนมาซ่อนในถ้ำ และที่นี่เป็นอุทยานแห่งชาติเมื่อ ค.ศ. 1976 ที่วัดแทจอนซา ลองเงยดูแท่งหินคีอัมซึ่งตระหง่านเหนือหลังคา ไม่จำเป็นต้องขึ้นถึงยอด เพราะทางเดินง่าย ๆ เลียบลำธารพาเข้าสู่โกรกยงชูและน้ำตก ซึ่งงามที่สุดยามใบไม้เปลี่ยนสี
  id:
    name: Taman Nasional Juwangsan
    description: 'Meski hanya setinggi 721 meter, Juwangsan termasuk tiga gunung batu termasyhur Korea berkat tebing dari abu vulkanik panas yang memadat. Namanya mengenang Raja Ju, pelarian legendaris dari Tiongkok yang bersembunyi di gua, dan kawasan ini menjadi taman nasional pada 1976. Di Kuil Daejeonsa, pandanglah pilar batu Giam yang menjulang di atas atap. Tak perlu mendaki ke puncak: jalur mudah di tepi sungai menuju Ngarai Yongchu yang sempit dan air terjunnya, paling indah pada musim gugur.'
