id: tour-125545
region: gyeonggi
lat: 37.616517
lng: 127.137278
address: 경기도 구리시 동구릉로 197
importance: 2
category: history
placeType: tomb
designation: historic-site
era: joseon
worldHeritageId: 1319
closedWeekdays: [monday]
texts:
  ko:
    name: 동구릉
    description: 도성 동쪽의 아홉 능이라는 뜻으로, 세계유산 조선 왕릉 가운데 규모가 가장 큽니다. 약 450년에 걸쳐 왕 일곱 명과 왕비 열 명이 이 숲에 묻혔습니다. 그래서 봉분이 하나인 능부터 셋이 나란한 능까지 한자리에서 견주어 볼 수 있습니다. 가장 안쪽은 1408년에 조성한, 조선을 세운 태조의 건원릉입니다. 말끔한 잔디 대신 억새가 봉분을 덮고 있는데, 북쪽 고향 함흥을 그리워한 왕을 위해 그곳의 억새를 옮겨 심었다고 전합니다.
  en:
    name: Donggureung Royal Tombs
    description: The name means Nine Tombs of the East, and this is the largest group among the World Heritage tombs of Joseon. Seven kings and ten queens were buried in these woods over some 450 years, so you can compare single mounds, pairs and even a row of three. Deepest inside lies Geonwolleung, made in 1408 for Taejo, the dynasty's founder. Shaggy silver grass covers it instead of trimmed turf. Tradition says the grass came from Hamheung, the northern home he longed for.
  ja:
    name: 東九陵
    description: 都の東にある九つの陵という意味で、世界遺産の朝鮮王陵の中で最大の規模です。約450年の間に7人の王と10人の王妃がこの森に葬られ、墳丘が一つの陵から、二つ、三つと並ぶ陵まで見比べられます。最も奥にあるのは、王朝を開いた太祖のために1408年に造られた健元陵です。墳丘は刈り込んだ芝ではなく、ススキに覆われています。北の故郷、咸興を懐かしんだ王のために、その地のススキを移したと伝えられます。
  zh-Hans:
    name: 东九陵
    description: 东九陵意为都城东边的九座陵墓，是世界遗产朝鲜王陵中规模最大的一处。约450年间，七位国王和十位王妃陆续安葬在这片林中，因此可以比较单坟、双坟乃至三坟并列的不同形制。最深处是1408年为开国君主太祖修建的健元陵。坟丘上覆盖的不是整齐的草皮，而是蓬松的芒草。相传这些芒草移自他思念的北方故乡咸兴。
  es:
    name: Tumbas reales de Donggureung
    description: El nombre significa Nueve Tumbas del Este, y es el mayor conjunto de las tumbas de Joseon declaradas Patrimonio Mundial. Siete reyes y diez reinas fueron enterrados en este bosque a lo largo de unos 450 años, así que podrá comparar túmulos solos, en pareja e incluso en trío. Al fondo está Geonwolleung, construida en 1408 para Taejo, fundador de la dinastía. En vez de césped recortado, la cubren altas hierbas plateadas. Según la tradición, se trajeron de Hamheung, la tierra norteña que él añoraba.
  pt:
    name: Túmulos reais de Donggureung
    description: O nome significa Nove Túmulos do Leste, e este é o maior conjunto entre os túmulos de Joseon declarados Patrimônio Mundial. Sete reis e dez rainhas foram sepultados neste bosque ao longo de uns 450 anos, e por isso dá para comparar montes isolados, em pares e até em trio. Ao fundo fica o Geonwolleung, feito em 1408 para Taejo, fundador da dinastia. Em vez de grama aparada, um capim alto e prateado o cobre. Diz a tradição que veio de Hamheung, a terra do norte de que ele sentia saudade.
  vi:
    name: Quần thể lăng Donggureung
    description: Tên gọi nghĩa là chín lăng phía đông, và đây là quần thể lớn nhất trong Di sản Thế giới lăng mộ Joseon. Bảy vị vua và mười vương hậu được an táng trong khu rừng này suốt khoảng 450 năm, nên bạn có thể so sánh mộ đơn, mộ đôi và cả ba gò liền nhau. Sâu trong cùng là Geonwolleung, xây năm 1408 cho Taejo, người sáng lập vương triều. Gò mộ phủ cỏ lau thay vì thảm cỏ xén gọn. Tương truyền lau được mang về từ Hamheung, quê nhà phương bắc mà ông thương nhớ.
  th:
    name: สุสานหลวงทงกูรึง
    description: ชื่อนี้แปลว่าสุสานเก้าแห่งทางตะวันออก เป็นกลุ่มที่ใหญ่ที่สุดในมรดกโลกสุสานหลวงโชซอน กษัตริย์เจ็ดพระองค์และพระมเหสีสิบพระองค์ถูกฝังในป่านี้ตลอดราว 450 ปี จึงเปรียบเทียบได้ทั้งเนินเดี่ยว เนินคู่ และสามเนินเรียงกัน ด้านในสุดคือคอนวอลลึง สร้างใน ค.ศ. 1408 ถวายพระเจ้าแทโจผู้ก่อตั้งราชวงศ์ เนินปกคลุมด้วยดอกหญ้าสีเงินแทนหญ้าตัดเรียบ เล่ากันว่านำมาจากฮัมฮึง บ้านเกิดทางเหนือที่พระองค์ทรงคิดถึง
  id:
    name: Makam Kerajaan Donggureung
    description: Namanya berarti Sembilan Makam di Timur, dan inilah kelompok terbesar di antara makam Joseon yang menjadi Warisan Dunia. Tujuh raja dan sepuluh ratu dimakamkan di hutan ini selama sekitar 450 tahun, sehingga Anda dapat membandingkan gundukan tunggal, berpasangan, bahkan tiga sejajar. Paling dalam terletak Geonwolleung, dibuat pada 1408 untuk Taejo, pendiri dinasti. Gundukannya ditutupi ilalang perak, bukan rumput yang dipangkas. Konon ilalang itu dibawa dari Hamheung, kampung halaman di utara yang ia rindukan.
