- id: 1950-crossing-the-38th-parallel
  year: 1950
  calendar: gregorian
  placeIds: [tour-130431]
  source:
    dataset: kowiki-day-page
    reference: '10-01'
  texts:
    ko:
      title: 국군, 38선을 넘다
      summary: 반격에 나선 국군 제3사단이 동해안 양양에서 38선을 넘어 북진했습니다. 이날은 오늘날 국군의 날이기도 하며, 북진의 과정은 전쟁기념관에 전시되어 있습니다.
    en:
      title: South Korean troops cross the 38th parallel
      summary: On the counterattack, South Korea's Third Division crossed the prewar dividing line at Yangyang on the east coast. The date is now also Armed Forces Day, and the War Memorial of Korea follows the advance north.
    ja:
      title: 韓国軍が38度線を越える
      summary: 反撃に転じた韓国軍第3師団が、東海岸の襄陽で38度線を越えました。この日は今の国軍の日でもあり、北進の経過は戦争記念館に展示されています。
    zh-Hans:
      title: 韩军越过三八线
      summary: 转入反攻的韩军第3师在东海岸的襄阳越过三八线。这一天如今也是韩国的国军日，战争纪念馆展示了北进的经过。
    es:
      title: Tropas surcoreanas cruzan el paralelo 38
      summary: En pleno contraataque, la Tercera División surcoreana cruzó la línea divisoria de preguerra en Yangyang, en la costa este. La fecha es hoy el Día de las Fuerzas Armadas, y el Memorial de la Guerra relata aquel avance hacia el norte.
    pt:
      title: Tropas sul-coreanas cruzam o paralelo 38
      summary: Em contra-ataque, a Terceira Divisão sul-coreana cruzou a linha divisória do pré-guerra em Yangyang, na costa leste. A data é hoje o Dia das Forças Armadas, e o Memorial da Guerra relata aquele avanço para o norte.
    vi:
      title: Quân Hàn Quốc vượt vĩ tuyến 38
      summary: Trong cuộc phản công, Sư đoàn 3 Hàn Quốc vượt giới tuyến có từ trước chiến tranh tại Yangyang ở bờ đông. Ngày này nay cũng là Ngày Quân đội, và Đài tưởng niệm Chiến tranh trưng bày cuộc tiến quân ra Bắc ấy.
    th:
      title: ทหารเกาหลีใต้ข้ามเส้นขนานที่ 38
      summary: กองพลที่ 3 ของเกาหลีใต้ซึ่งกำลังตีโต้ข้ามเส้นแบ่งเขตเดิมก่อนสงครามที่ยังยางบนชายฝั่งตะวันออก ปัจจุบันวันนี้เป็นวันกองทัพด้วย และอนุสรณ์สถานสงครามจัดแสดงการรุกขึ้นเหนือครั้งนั้น
    id:
      title: Pasukan Korea Selatan melintasi paralel ke-38
      summary: Dalam serangan balik, Divisi Ketiga Korea Selatan melintasi garis pemisah praperang di Yangyang, pantai timur. Tanggal ini kini juga Hari Angkatan Bersenjata, dan Monumen Perang Korea menampilkan gerak maju ke utara itu.
- id: 2005-cheonggyecheon-restored
  year: 2005
  calendar: gregorian
  placeIds: [tour-129507, tour-2765510]
  source:
    dataset: tourapi
    reference: '130658'
  texts:
    ko:
      title: 청계천에 다시 물이 흐르다
      summary: 수십 년 동안 도로와 고가 아래 묻혀 있던 청계천이 두 해 남짓의 공사 끝에 시민에게 돌아왔습니다. 청계광장에서 시작하는 물길을 따라 6킬로미터 가까운 산책로가 이어집니다.
    en:
      title: Cheonggyecheon flows again
      summary: Buried for decades beneath a road and an elevated highway, Seoul's central stream reopened after two years of work. Its walkways now run for nearly six kilometres from the waterfall at Cheonggye Plaza.
    ja:
      title: 清渓川がよみがえる
      summary: 数十年間、道路と高架の下に埋もれていた清渓川が、二年余りの工事を経て開放されました。清渓広場の滝から六キロ近く遊歩道が続きます。
    zh-Hans:
      title: 清溪川重见天日
      summary: 被道路和高架桥覆盖数十年的清溪川，经过两年多施工重新开放。步道从清溪广场的瀑布起沿溪延伸近六公里。
    es:
      title: El Cheonggyecheon vuelve a correr
      summary: Oculto durante décadas bajo una calle y una autopista elevada, el arroyo del centro de Seúl reabrió tras dos años de obras. Sus paseos recorren casi seis kilómetros desde la cascada de la plaza Cheonggye.
    pt:
      title: O Cheonggyecheon volta a correr
      summary: Oculto por décadas sob uma avenida e uma via elevada, o riacho do centro de Seul reabriu após dois anos de obras. Seus passeios seguem por quase seis quilômetros desde a cascata da praça Cheonggye.
    vi:
      title: Suối Cheonggyecheon hồi sinh
      summary: Bị vùi hàng chục năm dưới mặt đường và đường trên cao, con suối giữa Seoul mở lại sau hơn hai năm thi công. Lối dạo ven suối dài gần sáu kilômét tính từ thác nước ở quảng trường Cheonggye.
    th:
      title: ชองกเยชอนกลับมาไหลอีกครั้ง
      summary: คลองกลางกรุงโซลที่ถูกถนนและทางยกระดับทับไว้หลายสิบปีเปิดอีกครั้งหลังก่อสร้างสองปีเศษ ทางเดินทอดยาวเกือบหกกิโลเมตรจากน้ำตกที่ลานชองกเย
    id:
      title: Cheonggyecheon mengalir lagi
      summary: Setelah puluhan tahun tertutup jalan raya dan jalan layang, sungai di pusat Seoul dibuka kembali usai dua tahun pengerjaan. Jalur pejalannya membentang hampir enam kilometer dari air terjun di Plaza Cheonggye.
