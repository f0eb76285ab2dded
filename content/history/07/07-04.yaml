- id: 1972-south-north-joint-statement
  year: 1972
  calendar: gregorian
  placeIds: [tour-127548]
  source:
    dataset: wikidata
    reference: Q10854405
  texts:
    ko:
      title: '7·4 남북 공동 성명'
      summary: 남과 북이 분단 뒤 처음으로 자주, 평화, 민족 대단결이라는 통일 원칙에 합의했다고 함께 발표했습니다. 같은 해 파주에는 북에 고향을 둔 사람들을 위한 임진각이 세워졌습니다.
    en:
      title: The two Koreas issue a joint statement
      summary: 'For the first time since division, Seoul and Pyongyang agreed on principles for reunification: independence, peace and national unity. That same year Imjingak was built in Paju for people cut off from homes in the North.'
    ja:
      title: 南北共同声明の発表
      summary: 南北が分断後初めて、自主、平和、民族大団結という統一の原則に合意したと発表しました。同じ年、坡州には北に故郷を持つ人々のための臨津閣が建てられました。
    zh-Hans:
      title: 南北发表联合声明
      summary: 南北双方自分裂以来首次就自主、和平、民族大团结的统一原则达成一致。同年，坡州为故乡在北方的人们建起了临津阁。
    es:
      title: Comunicado conjunto de las dos Coreas
      summary: 'Por primera vez desde la división, Seúl y Pionyang acordaron principios para la reunificación: independencia, paz y unidad nacional. Ese año se construyó Imjingak, en Paju, para quienes no podían volver a su hogar en el Norte.'
    pt:
      title: Comunicado conjunto das duas Coreias
      summary: 'Pela primeira vez desde a divisão, Seul e Pyongyang acordaram princípios para a reunificação: independência, paz e unidade nacional. No mesmo ano, Imjingak foi erguido em Paju para quem não podia voltar à terra natal no Norte.'
    vi:
      title: Hai miền ra tuyên bố chung
      summary: 'Lần đầu kể từ khi chia cắt, Seoul và Bình Nhưỡng nhất trí các nguyên tắc thống nhất: tự chủ, hòa bình và đại đoàn kết dân tộc. Cùng năm ấy, Imjingak được xây ở Paju cho những người có quê ở miền Bắc.'
    th:
      title: สองเกาหลีออกแถลงการณ์ร่วม
      summary: โซลและเปียงยางตกลงหลักการรวมชาติเป็นครั้งแรกนับแต่แบ่งประเทศ ได้แก่ การพึ่งตนเอง สันติภาพ และเอกภาพของชนชาติ ปีเดียวกันมีการสร้างอิมจินกักในพาจูเพื่อผู้พลัดถิ่นจากภาคเหนือ
    id:
      title: Kedua Korea mengeluarkan pernyataan bersama
      summary: 'Untuk pertama kalinya sejak terbelah, Seoul dan Pyongyang menyepakati asas penyatuan: kemandirian, perdamaian, dan persatuan bangsa. Pada tahun yang sama Imjingak dibangun di Paju bagi mereka yang terpisah dari kampung di Utara.'
- id: 1762-prince-sado-confined
  year: 1762
  calendar: gregorian
  lunarDate: { year: 1762, month: 5, day: 13, isLeapMonth: true }
  placeIds: [tour-126511, tour-127447]
  source:
    dataset: annals
    reference: wua_13805113_002
  texts:
    ko:
      title: 사도세자, 뒤주에 갇히다
      summary: 영조가 창경궁에서 아들 사도세자를 폐하고 뒤주에 가두었으며, 세자는 여드레 뒤 숨졌습니다. 훗날 왕이 된 세자의 아들 정조는 아버지의 무덤을 지금의 융릉으로 옮겼습니다.
    en:
      title: Prince Sado is shut in a rice chest
      summary: At Changgyeonggung Palace, King Yeongjo deposed his son Sado and had him locked in a rice chest, where he died eight days later. Sado's own son, King Jeongjo, later reburied him at what is now Yungneung.
    ja:
      title: 思悼世子、米びつに閉じ込められる
      summary: 英祖が昌慶宮で息子の思悼世子を廃して米びつに閉じ込め、世子は八日後に亡くなりました。後に王となった世子の子、正祖は父の墓を現在の隆陵に移しました。
    zh-Hans:
      title: 思悼世子被关入米柜
      summary: 英祖在昌庆宫废黜儿子思悼世子，将他关进米柜，世子八天后死去。世子之子正祖即位后，把父亲迁葬到今天的隆陵。
    es:
      title: Encierran al príncipe Sado en un arcón
      summary: En el Palacio Changgyeonggung, el rey Yeongjo destituyó a su hijo Sado y lo encerró en un arcón de arroz, donde murió ocho días después. El hijo de Sado, el rey Jeongjo, trasladó sus restos a la actual Yungneung.
    pt:
      title: O príncipe Sado é trancado numa arca
      summary: No Palácio Changgyeonggung, o rei Yeongjo destituiu o filho Sado e o trancou numa arca de arroz, onde ele morreu oito dias depois. O filho de Sado, o rei Jeongjo, transferiu seus restos para a atual Yungneung.
    vi:
      title: Thế tử Sado bị nhốt vào hòm gạo
      summary: Tại Cung điện Changgyeonggung, vua Yeongjo phế con trai là Sado và nhốt vào hòm gạo, tám ngày sau thế tử qua đời. Con của Sado là vua Jeongjo về sau cải táng cha tại lăng Yungneung ngày nay.
    th:
      title: องค์ชายซาโดถูกขังในหีบข้าว
      summary: ที่พระราชวังชังกยองกุง พระเจ้ายองโจปลดรัชทายาทซาโดและขังไว้ในหีบข้าวจนสิ้นพระชนม์ในแปดวันต่อมา ภายหลังพระเจ้าชองโจ โอรสของซาโด ย้ายพระศพไปยังสุสานยุงนึงในปัจจุบัน
    id:
      title: Pangeran Sado dikurung dalam peti beras
      summary: Di Istana Changgyeonggung, Raja Yeongjo mencopot putranya, Sado, dan mengurungnya dalam peti beras hingga meninggal delapan hari kemudian. Putra Sado, Raja Jeongjo, kelak memindahkan makamnya ke Yungneung sekarang.
- id: 1936-ssanggyesa-earthquake
  year: 1936
  calendar: gregorian
  placeIds: [tour-128146]
  source:
    dataset: wikidata
    reference: Q12617869
  texts:
    ko:
      title: 지리산 쌍계사 지진
      summary: 규모 5 안팎의 지진이 지리산 남쪽 자락의 하동 화개 일대를 뒤흔들었습니다. 쌍계사의 건물과 석물이 피해를 입어, 이 지진은 지금도 절의 이름으로 불립니다.
    en:
      title: An earthquake shakes Ssanggyesa
      summary: An earthquake of about magnitude five struck the Hwagae valley on the southern side of Jirisan. It damaged buildings and stonework at Ssanggyesa Temple, and seismologists still know it by the temple's name.
    ja:
      title: 智異山双磎寺地震
      summary: マグニチュード5前後の地震が、智異山南麓の花開一帯を襲いました。双磎寺の建物や石造物が被害を受け、この地震は今も寺の名で呼ばれています。
    zh-Hans:
      title: 智异山双磎寺地震
      summary: 一场约5级的地震袭击了智异山南麓的花开一带。双磎寺的殿宇和石造物受损，这次地震至今仍以寺名相称。
    es:
      title: Un terremoto sacude Ssanggyesa
      summary: Un sismo de magnitud cercana a cinco golpeó el valle de Hwagae, al sur del Jirisan. Dañó edificios y piezas de piedra del Templo Ssanggyesa, con cuyo nombre lo conocen aún los sismólogos.
    pt:
      title: Um terremoto abala Ssanggyesa
      summary: Um tremor de magnitude próxima de cinco atingiu o vale de Hwagae, ao sul do Jirisan. Danificou edifícios e peças de pedra do Templo Ssanggyesa, por cujo nome os sismólogos o conhecem até hoje.
    vi:
      title: Động đất ở chùa Ssanggyesa
      summary: Một trận động đất khoảng năm độ làm rung chuyển thung lũng Hwagae phía nam núi Jirisan. Điện thờ và công trình đá của Chùa Ssanggyesa bị hư hại, nên giới địa chấn học đến nay vẫn gọi trận động đất theo tên chùa.
    th:
      title: แผ่นดินไหวที่วัดซังกเยซา
      summary: แผ่นดินไหวขนาดราวห้าเขย่าหุบเขาฮวาแกทางใต้ของเขาชีรีซัน อาคารและงานหินของวัดซังกเยซาเสียหาย นักแผ่นดินไหววิทยาจึงยังเรียกเหตุการณ์นี้ตามชื่อวัดมาจนทุกวันนี้
    id:
      title: Gempa mengguncang Ssanggyesa
      summary: Gempa bermagnitudo sekitar lima melanda lembah Hwagae di sisi selatan Jirisan. Bangunan dan karya batu Kuil Ssanggyesa rusak, sehingga gempa ini masih dikenal para seismolog dengan nama kuil itu.
