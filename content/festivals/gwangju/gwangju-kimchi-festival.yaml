id: tour-604097
region: gwangju
lat: 35.159003
lng: 126.853026
address: 전남광주통합특별시 서구 내방로 111
importance: 2
startDate: '2026-10-23'
endDate: '2026-10-25'
texts:
  ko:
    name: 광주김치축제
    description: 젓갈과 양념을 넉넉히 쓰는 남도 김치는 맛이 깊기로 이름났습니다. 그 중심 도시 광주는 겨우내 먹을 김치를 담그는 김장철을 앞두고 축제를 엽니다. 전국의 솜씨꾼이 경연에서 겨루고, 장터에는 여러 종류의 김치가 나옵니다. 장갑을 끼고 배춧잎 사이사이에 양념을 발라 나만의 김치를 담가 보시기 바랍니다.
  en:
    name: Gwangju Kimchi Festival
    description: Generous with salted seafood and seasoning, the kimchi of Korea's southwest is known for its depth. Gwangju, the region's main city, celebrates it ahead of kimjang, the season when households make their winter supply. Cooks compete in a national contest, and a market sells many varieties. Pull on gloves and spread the red paste between cabbage leaves to make your own.
  ja:
    name: 光州キムチ祭り
    description: 塩辛と薬味をたっぷり使う韓国南西部のキムチは、深い味で知られます。その中心都市の光州では、冬の分をまとめて漬けるキムジャンの季節を前に祭りが開かれます。全国の腕自慢が大会で競い、市場にはさまざまなキムチが並びます。手袋をはめて白菜の葉の間に薬味を塗り、自分のキムチを漬けてみてください。
  zh-Hans:
    name: 光州泡菜节
    description: 韩国西南部的泡菜舍得放鱼虾酱和调料，以滋味醇厚著称。在家家腌制过冬泡菜的季节到来前，当地的中心城市光州先办起节庆。全国高手在大赛中比拼，市集上摆出各式泡菜。不妨戴上手套，把酱料抹进一层层白菜叶，做一份自己的泡菜。
  es:
    name: Festival del Kimchi de Gwangju
    description: Generoso en salazones y condimentos, el kimchi del suroeste coreano es famoso por su sabor profundo. Gwangju, principal ciudad de la región, lo celebra antes del kimjang, cuando los hogares preparan la reserva del invierno. Hay un concurso nacional y un mercado con muchas variedades. Póngase guantes y unte la pasta roja entre las hojas de col para hacer el suyo.
  pt:
    name: Festival do Kimchi de Gwangju
    description: Generoso em frutos do mar salgados e temperos, o kimchi do sudoeste coreano é famoso pelo sabor intenso. Gwangju, principal cidade da região, o celebra antes do kimjang, quando as famílias preparam o estoque do inverno. Há um concurso nacional e uma feira com muitas variedades. Calce as luvas e passe a pasta vermelha entre as folhas de acelga para fazer o seu.
  vi:
    name: Lễ hội kim chi Gwangju
    description: Đậm mắm và gia vị, kim chi miền tây nam Hàn Quốc nổi tiếng có vị sâu. Gwangju, thành phố chính của vùng, mở hội trước mùa kimjang, khi các nhà muối kim chi cho cả mùa đông. Đầu bếp cả nước tranh tài, còn khu chợ bày bán đủ loại. Hãy đeo găng, phết xốt đỏ vào từng bẹ cải thảo để làm mẻ kim chi của riêng mình.
  th:
    name: เทศกาลกิมจิควังจู
    description: กิมจิภาคตะวันตกเฉียงใต้ของเกาหลีใส่อาหารทะเลหมักและเครื่องปรุงเต็มที่ จึงขึ้นชื่อว่ารสเข้มลึก ควังจูซึ่งเป็นเมืองหลักของภาคจัดงานก่อนฤดูคิมจังที่ทุกบ้านทำกิมจิไว้กินหน้าหนาว มีการประกวดระดับประเทศและตลาดกิมจินานาชนิด ลองสวมถุงมือแล้วทาเครื่องปรุงทีละกาบผักกาดเพื่อทำกิมจิของตัวเอง
  id:
    name: Festival Kimchi Gwangju
    description: Kaya bumbu dan hasil laut asin, kimchi Korea barat daya terkenal bercita rasa dalam. Gwangju, kota utama wilayah itu, merayakannya menjelang kimjang, musim keluarga membuat persediaan musim dingin. Para juru masak beradu dalam lomba nasional, dan pasarnya menjual beragam jenis. Kenakan sarung tangan dan oleskan bumbu merah di sela daun sawi untuk membuat kimchi sendiri.
