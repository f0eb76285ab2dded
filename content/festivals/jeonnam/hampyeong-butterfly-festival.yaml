id: tour-507598
region: jeonnam
lat: 35.059163
lng: 126.522199
address: 전남광주통합특별시 함평군 함평읍 곤재로 27
importance: 2
startDate: '2026-04-24'
endDate: '2026-05-05'
texts:
  ko:
    name: 함평나비대축제
    description: 농촌 고장 함평은 깨끗한 자연의 상징으로 나비를 골랐고, 이제 그 이름으로 전국에 알려져 있습니다. 봄꽃이 가득한 엑스포공원의 온실에서 나비가 눈앞을 날아다니고, 애벌레가 날개를 얻기까지의 과정도 살펴볼 수 있습니다. 자연 체험과 공연이 많아 아이와 함께하는 소풍으로 알맞습니다.
  en:
    name: Hampyeong Butterfly Festival
    description: The farming county of Hampyeong chose the butterfly as a symbol of its clean countryside and is now known for it nationwide. In the flower-filled Expo Park, butterflies flutter around you inside greenhouses, and displays follow the journey from caterpillar to wings. Plenty of nature activities and performances make this a good spring outing with children.
  ja:
    name: 咸平蝶祭り
    description: 農村の咸平は、きれいな自然の象徴に蝶を選び、今では蝶の里として全国に知られています。春の花があふれるエキスポ公園では、温室で蝶が目の前を舞い、幼虫が羽を得るまでの過程も観察できます。自然体験や公演が多く、子ども連れの遠足にぴったりです。
  zh-Hans:
    name: 咸平蝴蝶节
    description: 农业之乡咸平选择蝴蝶作为洁净自然的象征，如今以此闻名全国。在开满春花的博览公园，温室里的蝴蝶就在眼前飞舞，还能观察毛虫长出翅膀的全过程。自然体验和演出很多，适合带孩子来春游。
  es:
    name: Festival de las Mariposas de Hampyeong
    description: La comarca agrícola de Hampyeong eligió la mariposa como símbolo de su campo limpio y hoy todo el país la conoce por ella. En el florido Parque Expo, las mariposas revolotean dentro de los invernaderos y se puede seguir su transformación desde la oruga. Las actividades de naturaleza y los espectáculos lo hacen un buen paseo primaveral con niños.
  pt:
    name: Festival das Borboletas de Hampyeong
    description: O município agrícola de Hampyeong escolheu a borboleta como símbolo de sua natureza limpa e hoje é conhecido por ela no país todo. No florido Parque Expo, as borboletas voam ao seu redor nas estufas, e é possível acompanhar a transformação desde a lagarta. Atividades na natureza e espetáculos rendem um bom passeio de primavera com crianças.
  vi:
    name: Lễ hội bướm Hampyeong
    description: Huyện nông nghiệp Hampyeong chọn cánh bướm làm biểu tượng cho thiên nhiên trong lành và nay nổi tiếng cả nước nhờ đó. Tại công viên Expo ngập hoa, bướm bay quanh bạn trong nhà kính, còn khu trưng bày kể hành trình từ sâu non đến khi có cánh. Nhiều hoạt động thiên nhiên và tiết mục biểu diễn rất hợp cho chuyến chơi xuân cùng trẻ nhỏ.
  th:
    name: เทศกาลผีเสื้อฮัมพยอง
    description: อำเภอเกษตรกรรมฮัมพยองเลือกผีเสื้อเป็นสัญลักษณ์ของธรรมชาติอันสะอาด จนเป็นที่รู้จักทั่วประเทศ ในสวนเอ็กซ์โปที่เต็มไปด้วยดอกไม้ ผีเสื้อบินวนรอบตัวในเรือนกระจก และมีนิทรรศการให้ดูตั้งแต่เป็นหนอนจนมีปีก กิจกรรมธรรมชาติและการแสดงมีมากมาย เหมาะจะพาเด็กมาเที่ยวในฤดูใบไม้ผลิ
  id:
    name: Festival Kupu-kupu Hampyeong
    description: Kabupaten pertanian Hampyeong memilih kupu-kupu sebagai lambang alamnya yang bersih dan kini terkenal di seluruh negeri karenanya. Di Taman Expo yang penuh bunga, kupu-kupu beterbangan di dalam rumah kaca, dan pameran memperlihatkan perjalanan dari ulat hingga bersayap. Banyaknya kegiatan alam dan pertunjukan cocok untuk tamasya musim semi bersama anak.
