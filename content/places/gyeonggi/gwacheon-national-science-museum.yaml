id: tour-660722
region: gyeonggi
lat: 37.438119
lng: 127.005777
address: 경기도 과천시 상하벌로 110
importance: 2
category: culture
placeType: museum
isTop100: true
texts:
  ko:
    name: 국립과천과학관
    description: 막 날아오르려는 비행체를 닮은 이 은빛 건물은 2008년에 문을 연 한국 최대의 과학관입니다. 기초 과학에서 자연사, 첨단 기술까지 다루며, 눈으로만 보는 것보다 직접 돌리고 눌러 보는 전시가 많습니다. 공룡 골격 아래를 걷고, 테슬라 코일이 요란하게 번개를 뿜는 모습을 지켜보십시오. 옛 한국인이 하늘을 관측하고 시간을 재던 도구도 볼 수 있습니다. 바깥의 커다란 공은 천체투영관입니다. 예약이 필요한 체험이 있으니 도착하면 일정부터 확인하십시오.
  en:
    name: Gwacheon National Science Museum
    description: Shaped like an aircraft about to lift off, Korea's largest science museum opened in 2008. Its halls range from basic physics to natural history and advanced technology, and many exhibits are meant to be turned, pushed and tested. Walk beneath dinosaur skeletons, watch a Tesla coil throw crackling lightning, and see the instruments with which earlier Koreans observed the sky and measured time. The great sphere outside is the planetarium. Some activities need a reservation, so check the day's schedule as soon as you arrive.
  ja:
    name: 国立果川科学館
    description: 今にも飛び立ちそうな機体を思わせるこの建物は、2008年に開館した韓国最大の科学館です。基礎科学から自然史、先端技術までを扱い、回したり押したりして試せる展示が豊富です。恐竜の骨格の下を歩き、テスラコイルが音を立てて稲妻を放つ様子をご覧ください。昔の韓国の人々が天体を観測し、時を計った道具もあります。屋外の大きな球体はプラネタリウムです。予約が必要な体験もあるので、着いたらまず当日の予定を確かめましょう。
  zh-Hans:
    name: 国立果川科学馆
    description: 这座形似即将起飞的飞行器的建筑，是2008年开馆的韩国最大科学馆。展厅涵盖基础科学、自然史和尖端技术，许多展品都可以亲手转一转、按一按。你可以从恐龙骨架下走过，看特斯拉线圈噼啪作响地放出闪电，还能见到古代韩国人观测天象、计量时间的仪器。室外的大圆球是天象馆。部分体验项目需要预约，抵达后请先查看当天的安排。
  es:
    name: Museo Nacional de Ciencias de Gwacheon
    description: Con forma de nave a punto de despegar, el mayor museo de ciencias de Corea abrió en 2008. Sus salas abarcan de la física básica a la historia natural y la tecnología avanzada, y muchos módulos están hechos para girar, pulsar y probar. Camine bajo esqueletos de dinosaurio, vea una bobina de Tesla lanzar rayos y conozca los instrumentos con que los antiguos coreanos observaban el cielo y medían el tiempo. La gran esfera exterior es el planetario. Algunas actividades requieren reserva, así que consulte el programa al llegar.
  pt:
    name: Museu Nacional de Ciências de Gwacheon
    description: Com a forma de uma nave prestes a decolar, o maior museu de ciências da Coreia abriu em 2008. Suas salas vão da física básica à história natural e à tecnologia de ponta, e muitas peças são feitas para girar, apertar e testar. Caminhe sob esqueletos de dinossauros, veja uma bobina de Tesla soltar raios e conheça os instrumentos com que os antigos coreanos observavam o céu e mediam o tempo. A grande esfera externa é o planetário. Algumas atividades exigem reserva, então consulte a programação ao chegar.
  vi:
    name: Bảo tàng Khoa học Quốc gia Gwacheon
    description: Mang dáng một phi thuyền sắp cất cánh, bảo tàng khoa học lớn nhất Hàn Quốc mở cửa năm 2008. Các gian trưng bày trải từ khoa học cơ bản đến lịch sử tự nhiên và công nghệ cao, với nhiều mô hình để bạn tự xoay, bấm và thử. Hãy đi dưới bộ xương khủng long, xem cuộn Tesla phóng sét lách tách và tìm hiểu dụng cụ người Hàn xưa dùng để quan sát bầu trời, đo thời gian. Quả cầu lớn bên ngoài là nhà chiếu hình vũ trụ. Một số hoạt động cần đặt chỗ, nên hãy xem lịch ngay khi đến.
  th:
    name: พิพิธภัณฑ์วิทยาศาสตร์แห่งชาติควาชอน
    description: อาคารรูปทรงคล้ายยานที่กำลังจะทะยานขึ้นนี้คือพิพิธภัณฑ์วิทยาศาสตร์ที่ใหญ่ที่สุดของเกาหลี เปิดใน ค.ศ. 2008 จัดแสดงตั้งแต่วิทยาศาสตร์พื้นฐาน ธรรมชาติวิทยา จนถึงเทคโนโลยีขั้นสูง หลายชิ้นให้ลองหมุนลองกดได้ คุณจะได้เดินใต้โครงกระดูกไดโนเสาร์ ดูขดลวดเทสลาปล่อยสายฟ้า และชมเครื่องมือที่ชาวเกาหลีโบราณใช้ดูดาวและวัดเวลา ลูกกลมใหญ่ด้านนอกคือท้องฟ้าจำลอง บางกิจกรรมต้องจอง จึงควรดูตารางทันทีที่มาถึง
  id:
    name: Museum Sains Nasional Gwacheon
    description: Berbentuk seperti pesawat yang hendak lepas landas, museum sains terbesar di Korea ini dibuka pada 2008. Ruangannya mencakup sains dasar, sejarah alam, hingga teknologi maju, dan banyak peraga boleh diputar, ditekan, serta dicoba. Berjalanlah di bawah kerangka dinosaurus, saksikan kumparan Tesla memercikkan petir, dan lihat alat yang dipakai orang Korea dahulu untuk mengamati langit serta mengukur waktu. Bola besar di luar adalah planetarium. Sebagian kegiatan perlu reservasi, jadi periksa jadwal begitu Anda tiba.
