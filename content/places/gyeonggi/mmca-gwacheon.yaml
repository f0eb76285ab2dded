id: tour-129764
region: gyeonggi
lat: 37.431026
lng: 127.019988
address: 경기도 과천시 광명로 313
importance: 2
category: culture
placeType: gallery
isTop100: true
closedWeekdays: [monday]
texts:
  ko:
    name: 국립현대미술관 과천
    description: 청계산 기슭의 이 화강암 미술관은 옛 성곽과 봉화대의 모습을 빌려 1986년에 지었습니다. 안으로 들어서면 백남준의 비디오 탑 다다익선이 맞이합니다. 모니터 1003대는 나라의 시작을 기념하는 개천절, 10월 3일을 뜻합니다. 탑을 감싸는 나선형 경사로를 오르며 여러 높이에서 살펴보십시오. 전시실에서는 이중섭과 천경자를 비롯한 작가들을 통해 한국 근현대 미술의 흐름을 만날 수 있고, 바깥 잔디밭에는 조각 공원이 넓게 펼쳐집니다.
  en:
    name: National Museum of Modern and Contemporary Art, Gwacheon
    description: Built in 1986 below Cheonggyesan, this granite museum borrows its forms from Korean fortresses and beacon towers. Inside rises The More, the Better, a video tower by Nam June Paik. Its 1,003 screens stand for October 3, Korea's National Foundation Day. Climb the ramp that spirals around it to see the work from every height. The galleries trace modern Korean art through painters such as Lee Jung-seop and Chun Kyung-ja, and the collection continues outdoors, across the lawns of a large sculpture park.
  ja:
    name: 国立現代美術館 果川館
    description: 清渓山の麓に1986年に建てられた花崗岩の美術館で、韓国の城郭や烽火台の形を取り入れています。中に入ると、ナムジュン・パイクのビデオタワー、多多益善がそびえます。1003台のモニターは、建国を記念する開天節の10月3日を表します。塔を取り巻くらせんのスロープを上り、さまざまな高さから眺めてください。展示室では李仲燮や千鏡子らを通して韓国近現代美術の歩みをたどれ、屋外の芝生には広い彫刻公園が続きます。
  zh-Hans:
    name: 国立现代美术馆果川馆
    description: 这座花岗岩美术馆于1986年建在清溪山麓，造型借鉴了韩国的城郭与烽火台。走进馆内，迎面是白南准的影像塔《多多益善》，1003台显示器象征10月3日，也就是纪念建国的开天节。请沿着环绕它的螺旋坡道上行，从不同高度欣赏。展厅通过李仲燮、千镜子等画家的作品梳理韩国近现代美术，室外的草坪上还有一座宽阔的雕塑公园。
  es:
    name: Museo Nacional de Arte Moderno y Contemporáneo de Gwacheon
    description: Construido en 1986 al pie del Cheonggyesan, este museo de granito toma sus formas de las fortalezas y almenaras coreanas. Dentro se alza Cuanto más, mejor, una torre de vídeo de Nam June Paik. Sus 1003 pantallas aluden al mes diez y al día tres, fecha de la fundación nacional de Corea. Suba por la rampa en espiral para verla desde cada altura. Las salas recorren el arte moderno coreano con pintores como Lee Jung-seop y Chun Kyung-ja, y la colección sigue fuera, en un amplio parque de esculturas.
  pt:
    name: Museu Nacional de Arte Moderna e Contemporânea de Gwacheon
    description: Construído em 1986 ao pé do Cheonggyesan, este museu de granito toma suas formas das fortalezas e torres de sinalização coreanas. Lá dentro ergue-se Quanto Mais, Melhor, uma torre de vídeo de Nam June Paik. Suas 1003 telas aludem ao mês dez e ao dia três, data da fundação nacional da Coreia. Suba a rampa em espiral para vê-la de todas as alturas. As galerias percorrem a arte moderna coreana com pintores como Lee Jung-seop e Chun Kyung-ja, e o acervo continua lá fora, num amplo parque de esculturas.
  vi:
    name: Bảo tàng Nghệ thuật Hiện đại và Đương đại Quốc gia Gwacheon
    description: Xây năm 1986 dưới chân núi Cheonggyesan, bảo tàng bằng đá granit này mượn hình dáng thành lũy và đài phong hỏa Hàn Quốc. Bên trong sừng sững tháp video Càng nhiều càng tốt của Nam June Paik. Con số 1003 màn hình tượng trưng cho tháng 10 ngày 3, ngày lập quốc. Hãy theo đường dốc xoắn ốc để ngắm tác phẩm từ mọi độ cao. Các phòng trưng bày giới thiệu mỹ thuật hiện đại Hàn Quốc qua những họa sĩ như Lee Jung-seop và Chun Kyung-ja, rồi bộ sưu tập tiếp nối ngoài trời trong vườn điêu khắc rộng lớn.
  th:
    name: พิพิธภัณฑ์ศิลปะสมัยใหม่และร่วมสมัยแห่งชาติ ควาชอน
    description: พิพิธภัณฑ์หินแกรนิตเชิงเขาชองกเยซานสร้างใน ค.ศ. 1986 โดยยืมรูปทรงจากป้อมและหอสัญญาณไฟของเกาหลี ภายในมีหอคอยวิดีโอชื่อยิ่งมากยิ่งดี ของแพกนัมจุน จอทั้ง 1,003 เครื่องหมายถึงเดือนสิบวันที่สาม ซึ่งเป็นวันสถาปนาชาติ ลองเดินขึ้นทางลาดวนเพื่อชมจากทุกระดับความสูง ห้องจัดแสดงเล่าศิลปะเกาหลีสมัยใหม่ผ่านจิตรกรอย่างอีจุงซอบและชอนคยองจา และยังมีผลงานต่อเนื่องออกไปบนสนามหญ้าของสวนประติมากรรมกว้างใหญ่
  id:
    name: Museum Nasional Seni Modern dan Kontemporer Gwacheon
    description: Dibangun pada 1986 di kaki Cheonggyesan, museum granit ini meminjam bentuk benteng dan menara suar Korea. Di dalamnya menjulang Makin Banyak, Makin Baik, menara video karya Nam June Paik. Jumlah 1.003 layarnya melambangkan bulan sepuluh tanggal tiga, hari berdirinya bangsa Korea. Naiki jalur spiral untuk melihatnya dari setiap ketinggian. Galerinya menelusuri seni modern Korea lewat pelukis seperti Lee Jung-seop dan Chun Kyung-ja, dan koleksinya berlanjut di luar, di taman patung yang luas.
