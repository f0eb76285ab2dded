id: tour-126524
region: seoul
lat: 37.648448
lng: 127.009116
address: 서울특별시 강북구 4.19로8길 17
importance: 2
category: history
placeType: monument
era: modern
texts:
  ko:
    name: 국립4·19민주묘지
    description: '1960년 3월의 부정 선거에 항의해 4월 19일 학생과 시민들이 거리로 나섰고, 경찰은 그들에게 총을 쏘았습니다. 일주일 뒤 이승만 대통령이 물러났으며, 그 저항의 정신은 오늘날 헌법 전문에 적혀 있습니다. 북한산 아래 이 묘지에는 그때 숨진 이들과 뒤에 세상을 떠난 부상자, 공로자들이 잠들어 있습니다. 연못을 지나 높은 화강암 기념탑 뒤로 가면 묘역이 나옵니다. 묘비의 생년월일을 읽어 보십시오. 많은 이가 아직 십 대의 학생이었습니다.'
  en:
    name: April 19 National Cemetery
    description: On April 19, 1960, students and citizens marched against the rigged election of the previous month, and police opened fire. A week later, President Syngman Rhee stepped down, and the uprising is honoured today in the preamble to the constitution. This cemetery below Bukhansan holds those who were killed, along with participants who died in later years. Pass the pond and the tall granite pillars of the memorial to reach the graves. Read the dates on the headstones, and you will see how many were still teenagers.
  ja:
    name: 国立四・一九民主墓地
    description: '1960年4月19日、前月の不正選挙に抗議する学生と市民が街に出て、警察はそれに発砲しました。一週間後に李承晩大統領は退陣し、この抵抗の精神は今も憲法の前文に記されています。北漢山の麓のこの墓地には、当時の犠牲者と、後年亡くなった参加者が眠っています。池を過ぎ、高い花崗岩の柱が並ぶ記念塔の奥へ進むと墓域です。墓碑の生没年を読んでみてください。多くがまだ十代だったことが分かります。'
  zh-Hans:
    name: 国立四一九民主墓地
    description: '1960年4月19日，学生和市民走上街头，抗议前一个月的选举舞弊，警察向他们开了枪。一周后，总统李承晚下台，这场抗争的精神如今写在宪法序言里。北汉山下的这座墓地，安葬着当年的遇难者以及后来去世的参与者。走过池塘和由高大花岗岩柱组成的纪念塔，便是墓区。请读一读墓碑上的生卒年月，其中许多人当时还只有十几岁。'
  es:
    name: Cementerio Nacional del 19 de Abril
    description: El 19 de abril de 1960, estudiantes y ciudadanos marcharon contra el fraude electoral del mes anterior, y la policía abrió fuego. Una semana después dimitió el presidente Syngman Rhee, y hoy el preámbulo de la Constitución honra aquel levantamiento. Este cementerio al pie del Bukhansan acoge a quienes cayeron entonces y a participantes fallecidos más tarde. Pase el estanque y los altos pilares de granito del monumento para llegar a las tumbas. Lea las fechas de las lápidas y verá cuántos eran todavía adolescentes.
  pt:
    name: Cemitério Nacional 19 de Abril
    description: Em 19 de abril de 1960, estudantes e cidadãos marcharam contra a fraude eleitoral do mês anterior, e a polícia abriu fogo. Uma semana depois, o presidente Syngman Rhee renunciou, e hoje o preâmbulo da Constituição homenageia aquele levante. Este cemitério ao pé do Bukhansan abriga os que foram mortos, além de participantes falecidos mais tarde. Passe pelo lago e pelos altos pilares de granito do memorial para chegar aos túmulos. Leia as datas nas lápides e veja quantos ainda eram adolescentes.
  vi:
    name: Nghĩa trang Dân chủ Quốc gia 19 tháng 4
    description: Ngày 19 tháng 4 năm 1960, học sinh, sinh viên và người dân xuống đường phản đối cuộc bầu cử gian lận tháng trước, và cảnh sát đã nổ súng. Một tuần sau, tổng thống Syngman Rhee từ chức, và tinh thần cuộc nổi dậy nay được ghi trong lời mở đầu hiến pháp. Nghĩa trang dưới núi Bukhansan là nơi yên nghỉ của những người ngã xuống cùng những người tham gia qua đời về sau. Qua hồ nước và các trụ granit cao của đài tưởng niệm là khu mộ. Hãy đọc năm tháng trên bia, bạn sẽ thấy nhiều người còn ở tuổi thiếu niên.
  th:
    name: สุสานประชาธิปไตยแห่งชาติ 19 เมษายน
    description: วันที่ 19 เมษายน ค.ศ. 1960 นักเรียนนักศึกษาและประชาชนเดินขบวนต่อต้านการโกงเลือกตั้งเมื่อเดือนก่อน และถูกตำรวจยิง หนึ่งสัปดาห์ต่อมาประธานาธิบดีอีซึงมันลาออก ปัจจุบันการลุกฮือครั้งนั้นได้รับการเชิดชูในคำปรารภของรัฐธรรมนูญ สุสานเชิงเขาพูคันซานแห่งนี้ฝังผู้เสียชีวิตในเหตุการณ์และผู้ร่วมต่อสู้ที่จากไปภายหลัง เดินผ่านสระน้ำและเสาแกรนิตสูงของอนุสรณ์ไปจะถึงหลุมศพ ลองอ่านวันที่บนป้าย แล้วจะพบว่าหลายคนยังเป็นเพียงวัยรุ่น
  id:
    name: Taman Makam Nasional 19 April
    description: Pada 19 April 1960, pelajar dan warga berunjuk rasa menentang pemilu curang sebulan sebelumnya, dan polisi melepaskan tembakan. Sepekan kemudian Presiden Syngman Rhee mundur, dan kini perlawanan itu dihormati dalam pembukaan konstitusi. Di makam di kaki Bukhansan ini terbaring mereka yang tewas, bersama para peserta yang wafat pada tahun-tahun sesudahnya. Lewati kolam dan pilar granit tinggi tugu peringatan untuk mencapai pusara. Bacalah tanggal pada nisan, dan Anda akan melihat betapa banyak yang masih remaja.
