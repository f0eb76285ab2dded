id: tour-126230
region: gyeongbuk
lat: 35.843698
lng: 129.286968
address: 경상북도 경주시 보문로 446
importance: 3
category: nature
placeType: lake
petPolicy: allowed
texts:
  ko:
    name: 보문관광단지
    description: 경주에서 드물게 천 년이 아니라 수십 년의 역사를 지닌 명소입니다. 1970년대에 옛 도심 동쪽의 인공 호수 보문호를 중심으로 조성한, 한국 계획 관광단지의 출발점입니다. 약 8제곱킬로미터에 호텔과 온천, 놀이공원, 회의장이 모여 있어 답사의 거점으로 삼기 좋습니다. 호수를 한 바퀴 도는 산책로는 평탄해 두 시간쯤이면 걸을 수 있습니다. 4월 초에는 벚꽃잎이 물 위로 눈처럼 날립니다. 호수 서쪽의 숲 우거진 언덕에는 신라 도성을 지키던 명활성이 남아 있습니다.
  en:
    name: Bomun Lake Resort
    description: Here is a rare Gyeongju sight whose age is counted in decades. Bomun was laid out in the 1970s around a reservoir east of the old city, as the pioneer of Korea's planned resorts. Hotels, hot springs, an amusement park and conference halls spread across eight square kilometres, making it a convenient base. The level path around the lake takes about two hours, and in early April cherry petals blow across the water like snow. The wooded hill to the west holds Myeonghwalseong, a fortress that guarded the Silla capital.
  ja:
    name: 普門観光団地
    description: 慶州には珍しく、千年ではなく数十年の歴史を持つ名所です。1970年代、旧市街の東の人造湖、普門湖を中心に整備された、韓国の計画的リゾートの先駆けです。約8平方キロにホテルや温泉、遊園地、会議場が集まり、旅の拠点に便利です。湖を一周する遊歩道は平らで、2時間ほどで歩けます。4月初めには桜の花びらが雪のように湖面を舞います。西側の木々に覆われた丘には、新羅の都を守った明活城が残っています。
  zh-Hans:
    name: 普门旅游区
    description: 在庆州，历史以十年而非千年计的景点并不多见，这里便是一处。它于20世纪70年代围绕老城以东的人工湖普门湖兴建，是韩国规划型度假区的先驱。约八平方公里的范围内汇集了酒店、温泉、游乐园和会议中心，很适合作为落脚点。环湖步道平坦，走一圈约需两小时；4月初，樱花瓣会像雪一样飘过湖面。西边林木葱茏的山丘上，还留有守卫新罗都城的明活城。
  es:
    name: Complejo turístico del lago Bomun
    description: He aquí un raro lugar de Gyeongju cuya edad se cuenta en décadas. Bomun se trazó en los años setenta en torno a un embalse al este del casco antiguo, como pionero de los complejos turísticos planificados de Corea. Hoteles, termas, un parque de atracciones y salas de congresos ocupan ocho kilómetros cuadrados y ofrecen una base cómoda. La vuelta al lago, llana, lleva unas dos horas, y a comienzos de abril los pétalos de cerezo caen como nieve. La colina boscosa del oeste guarda Myeonghwalseong, fortaleza que defendía la capital de Silla.
  pt:
    name: Complexo Turístico do Lago Bomun
    description: Eis um raro lugar de Gyeongju cuja idade se conta em décadas. Bomun foi traçado nos anos 1970 em torno de uma represa a leste da cidade antiga, como pioneiro dos complexos turísticos planejados da Coreia. Hotéis, termas, um parque de diversões e centros de convenções ocupam oito quilômetros quadrados e formam uma base prática. A volta ao lago, plana, leva cerca de duas horas, e no início de abril as pétalas de cerejeira caem como neve. A colina arborizada a oeste guarda Myeonghwalseong, fortaleza que defendia a capital de Silla.
  vi:
    name: Khu du lịch hồ Bomun
    description: Đây là điểm đến hiếm hoi ở Gyeongju có tuổi đời tính bằng thập kỷ. Bomun được xây dựng trong những năm 1970 quanh hồ nhân tạo phía đông phố cổ, mở đầu cho các khu nghỉ dưỡng có quy hoạch của Hàn Quốc. Khách sạn, suối nóng, công viên giải trí và trung tâm hội nghị trải trên tám cây số vuông, rất tiện làm nơi lưu trú. Đi bộ quanh hồ mất khoảng hai giờ, và đầu tháng 4 cánh anh đào bay trên mặt nước như tuyết. Ngọn đồi rậm cây phía tây còn thành Myeonghwalseong từng bảo vệ kinh đô Silla.
  th:
    name: เขตท่องเที่ยวทะเลสาบโพมุน
    description: นี่คือที่เที่ยวไม่กี่แห่งในคยองจูที่นับอายุเป็นทศวรรษ โพมุนสร้างขึ้นในทศวรรษ 1970 รอบอ่างเก็บน้ำทางตะวันออกของเมืองเก่า เป็นผู้บุกเบิกเขตตากอากาศแบบวางผังของเกาหลี โรงแรม น้ำพุร้อน สวนสนุก และศูนย์ประชุมกระจายบนพื้นที่แปดตารางกิโลเมตร จึงเหมาะเป็นที่พักหลัก ทางราบรอบทะเลสาบใช้เวลาเดินราวสองชั่วโมง ต้นเดือนเมษายนกลีบซากุระปลิวเหนือน้ำราวหิมะ บนเนินป่าด้านตะวันตกมีป้อมมยองฮวัลซองที่เคยปกป้องเมืองหลวงชิลลา
  id:
    name: Kawasan Wisata Danau Bomun
    description: Inilah tempat langka di Gyeongju yang usianya dihitung dalam dasawarsa. Bomun ditata pada 1970-an di sekeliling waduk di timur kota tua, sebagai perintis kawasan wisata terencana Korea. Hotel, pemandian air panas, taman hiburan, dan gedung konferensi tersebar di lahan delapan kilometer persegi, cocok sebagai tempat menginap. Jalur datar keliling danau memakan waktu sekitar dua jam, dan pada awal April kelopak sakura beterbangan seperti salju. Di bukit berhutan sebelah barat terdapat Myeonghwalseong, benteng penjaga ibu kota Silla.
