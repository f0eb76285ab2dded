id: tour-126239
region: jeonbuk
lat: 35.641814
lng: 126.579756
address: 전북특별자치도 부안군 변산면 방파제길 11
importance: 3
category: nature
placeType: coast
isTop100: true
texts:
  ko:
    name: 변산반도국립공원
    description: 서해로 내민 이 반도에서는 하루에 산과 바다를 모두 걸을 수 있습니다. 1988년 국립공원이 되었으며, 안쪽의 산지를 내변산, 해안을 외변산이라 부릅니다. 내변산에는 직소폭포가 있고, 전나무 길 끝에는 꽃무늬 문살로 이름난 내소사가 자리합니다. 해안의 채석강은 이름과 달리 강이 아니라 책을 수만 권 쌓은 듯한 퇴적암 절벽입니다. 절벽 아래는 썰물 때만 걸을 수 있으니 물때를 확인하고, 해 질 무렵까지 머물러 보시기 바랍니다.
  en:
    name: Byeonsanbando National Park
    description: On this peninsula jutting into the Yellow Sea, you can walk both mountains and shore in a day. A national park since 1988, it is divided into Inner and Outer Byeonsan. Inland are Jikso Falls and Naesosa, a temple known for its avenue of firs and flower-carved doors. On the coast, the layered cliffs of Chaeseokgang resemble thousands of stacked books. The rock shelf beneath them is exposed only at low water, so check the tide table, and try to stay for sunset.
  ja:
    name: 辺山半島国立公園
    description: 黄海に突き出したこの半島では、一日で山と海の両方を歩けます。1988年に国立公園となり、内陸の山地を内辺山、海岸を外辺山と呼びます。内辺山には直沼瀑布のほか、モミの並木道と花模様の格子戸で知られる来蘇寺があります。海岸の彩石江は、無数の本を積み重ねたような地層の断崖です。崖の下の岩場は引き潮のときだけ歩けますので、潮の時刻を確かめて訪れ、できれば夕日の時間までお過ごしください。
  zh-Hans:
    name: 边山半岛国立公园
    description: 在这座伸入黄海的半岛上，一天之内就能既登山又看海。这里于1988年成为国立公园，内陆山区叫内边山，沿海一带叫外边山。内边山有直沼瀑布，还有以冷杉林荫道和雕花门扇闻名的来苏寺。海边的彩石江并不是江，而是一片层层叠叠、宛如万卷书册的岩壁。崖下的岩滩只在退潮时露出，请先查好潮汐时间，最好一直待到日落。
  es:
    name: Parque Nacional Byeonsanbando
    description: En esta península que se adentra en el mar Amarillo se puede caminar por montaña y costa en un mismo día. Parque nacional desde 1988, se divide en Byeonsan Interior y Exterior. Tierra adentro están la cascada Jikso y Naesosa, templo conocido por su avenida de abetos y sus puertas talladas con flores. En la costa, los acantilados estratificados de Chaeseokgang parecen miles de libros apilados. La plataforma rocosa a sus pies solo asoma con la bajamar, así que consulte las mareas y procure quedarse hasta la puesta de sol.
  pt:
    name: Parque Nacional Byeonsanbando
    description: Nesta península que avança no mar Amarelo, dá para caminhar por montanha e litoral no mesmo dia. Parque nacional desde 1988, ela se divide em Byeonsan Interior e Exterior. No interior ficam a cachoeira Jikso e Naesosa, templo conhecido pela alameda de abetos e pelas portas entalhadas com flores. Na costa, as falésias em camadas de Chaeseokgang lembram milhares de livros empilhados. A plataforma de rocha a seus pés só aparece na maré baixa, então consulte a tábua de marés e tente ficar até o pôr do sol.
  vi:
    name: Vườn quốc gia Byeonsanbando
    description: Trên bán đảo nhô ra Hoàng Hải này, bạn có thể đi cả núi lẫn biển trong một ngày. Là vườn quốc gia từ năm 1988, nơi đây chia thành Nội Byeonsan và Ngoại Byeonsan. Phía trong có thác Jikso và chùa Naesosa, nổi tiếng với con đường linh sam và những cánh cửa chạm hoa. Ngoài bờ biển, vách đá nhiều lớp Chaeseokgang trông như hàng nghìn cuốn sách xếp chồng. Thềm đá bên dưới chỉ lộ ra khi triều rút, nên hãy xem bảng thủy triều và cố nán lại đến hoàng hôn.
  th:
    name: อุทยานแห่งชาติพยอนซันบันโด
    description: บนคาบสมุทรที่ยื่นสู่ทะเลเหลืองนี้ เดินเที่ยวได้ทั้งภูเขาและชายฝั่งในวันเดียว ที่นี่เป็นอุทยานแห่งชาติตั้งแต่ ค.ศ. 1988 แบ่งเป็นพยอนซันชั้นในและชั้นนอก ด้านในมีน้ำตกชิกโซและวัดแนโซซาซึ่งขึ้นชื่อเรื่องทางเดินสนเฟอร์กับบานประตูแกะลายดอกไม้ ริมทะเลมีผาแชซอกกังที่ชั้นหินซ้อนกันเหมือนกองหนังสือนับพันเล่ม ลานหินใต้ผาโผล่เฉพาะตอนน้ำลง จึงควรดูตารางน้ำก่อน และถ้าเป็นไปได้ให้อยู่รอชมพระอาทิตย์ตก
  id:
    name: Taman Nasional Byeonsanbando
    description: Di semenanjung yang menjorok ke Laut Kuning ini, Anda dapat menjelajahi gunung dan pantai dalam sehari. Taman nasional sejak 1988 ini terbagi menjadi Byeonsan Dalam dan Luar. Di pedalaman ada Air Terjun Jikso dan Naesosa, kuil yang terkenal dengan jalan cemara dan pintu berukir bunganya. Di pesisir, tebing berlapis Chaeseokgang menyerupai ribuan buku yang ditumpuk. Pelataran batu di bawahnya hanya muncul saat surut, jadi periksa jadwal pasang dan usahakan tinggal hingga matahari terbenam.
