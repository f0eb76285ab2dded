id: tour-127017
region: gyeonggi
lat: 37.126324
lng: 126.891585
address: 경기도 화성시 만세구 향남읍 제암길 50
importance: 2
category: history
placeType: historic-site
designation: historic-site
era: colonial-period
texts:
  ko:
    name: 제암리 3·1운동 순국 유적
    description: '1919년 봄, 이 일대 주민들은 장터에서 독립 만세를 외쳤습니다. 4월 15일 일본군은 그 보복으로 마을 남자들을 교회에 모은 뒤 총을 쏘고 불을 질렀으며, 스무 명이 넘는 주민이 목숨을 잃었습니다. 선교사 프랭크 스코필드가 현장을 찾아 이 일을 나라 밖에 알렸습니다. 희생자들의 유해는 1982년에야 발굴되어 한 무덤에 모셔졌습니다. 옛 교회 자리에 선 기념탑 앞에 잠시 머문 뒤 언덕의 합동 묘역을 찾아보십시오.'
  en:
    name: Jeam-ri March First Movement Memorial Site
    description: In the spring of 1919 people from these villages joined market-day rallies for independence. On 15 April Japanese troops retaliated by gathering the men of Jeam-ri in the church, shooting into it and setting it alight, and more than twenty villagers died. The missionary Frank Schofield visited the ruins and made the killings known abroad. The victims' remains were recovered only in 1982. Pause at the monument that stands where the church was, then walk up to their shared grave.
  ja:
    name: 堤岩里三・一運動殉国遺跡
    description: '1919年の春、この一帯の住民は市場で独立万歳を叫びました。4月15日、日本軍はその報復として村の男性を教会に集め、銃撃して火を放ち、20人を超える住民が命を落としました。宣教師のフランク・スコフィールドが現場を訪れ、事件を海外に伝えました。犠牲者の遺骨が発掘され、一つの墓に納められたのは1982年のことです。教会の跡に立つ記念塔の前で足を止めてから、丘の合同墓を訪ねてみてください。'
  zh-Hans:
    name: 堤岩里三一运动殉国遗址
    description: '1919年春，这一带的居民在集市上高呼独立万岁。4月15日，日军为了报复，把村里的男子集中到教堂，开枪后纵火，二十多名村民遇难。传教士弗兰克·斯科菲尔德来到现场，把这件事传到了海外。遇难者的遗骨直到1982年才被发掘出来，合葬一处。请在教堂原址的纪念塔前稍作停留，再到山坡上的合葬墓看看。'
  es:
    name: Sitio Conmemorativo de Jeam-ri
    description: En la primavera de 1919, los vecinos de estas aldeas se manifestaron por la independencia en los días de mercado. El 15 de abril, tropas japonesas reunieron en represalia a los hombres de Jeam-ri en la iglesia, dispararon y la incendiaron, y murieron más de veinte personas. El misionero Frank Schofield visitó las ruinas y dio a conocer la matanza en el extranjero. Los restos no se recuperaron hasta 1982. Deténgase ante el monumento que ocupa el lugar de la iglesia y suba después a la tumba común.
  pt:
    name: Sítio Memorial de Jeam-ri
    description: Na primavera de 1919, moradores destas aldeias se manifestaram pela independência nos dias de feira. Em 15 de abril, tropas japonesas revidaram reunindo os homens de Jeam-ri na igreja, atirando e ateando fogo, e mais de vinte pessoas morreram. O missionário Frank Schofield visitou as ruínas e divulgou a matança no exterior. Os restos das vítimas só foram recuperados em 1982. Pare diante do monumento erguido no lugar da igreja e depois suba até o túmulo coletivo.
  vi:
    name: Di tích tưởng niệm Jeam-ri
    description: Mùa xuân năm 1919, dân các làng quanh đây biểu tình đòi độc lập vào ngày chợ phiên. Ngày 15 tháng 4, quân Nhật trả đũa bằng cách dồn đàn ông Jeam-ri vào nhà thờ, xả súng rồi phóng hỏa, khiến hơn hai mươi người thiệt mạng. Nhà truyền giáo Frank Schofield đến hiện trường và đưa vụ việc ra thế giới. Mãi đến năm 1982, hài cốt các nạn nhân mới được khai quật. Hãy dừng chân trước đài tưởng niệm trên nền nhà thờ cũ, rồi lên viếng ngôi mộ chung.
  th:
    name: อนุสรณ์สถานเชอัมรี
    description: ฤดูใบไม้ผลิ ค.ศ. 1919 ชาวบ้านแถบนี้ร่วมชุมนุมเรียกร้องเอกราชในวันตลาดนัด วันที่ 15 เมษายน ทหารญี่ปุ่นตอบโต้ด้วยการต้อนชายชาวเชอัมรีเข้าโบสถ์ แล้วยิงและจุดไฟเผา มีผู้เสียชีวิตกว่ายี่สิบคน มิชชันนารีแฟรงก์ สโกฟีลด์มาดูที่เกิดเหตุและเผยแพร่เรื่องนี้สู่ต่างประเทศ อัฐิของเหยื่อเพิ่งได้รับการขุดขึ้นใน ค.ศ. 1982 โปรดหยุดสักครู่หน้าอนุสาวรีย์ตรงที่ตั้งโบสถ์เดิม แล้วเดินขึ้นไปยังหลุมศพรวม
  id:
    name: Situs Peringatan Jeam-ri
    description: Pada musim semi 1919, penduduk desa-desa ini berunjuk rasa menuntut kemerdekaan pada hari pasar. Pada 15 April, tentara Jepang membalas dengan mengumpulkan kaum lelaki Jeam-ri di gereja, menembaki, lalu membakarnya, dan lebih dari dua puluh warga tewas. Misionaris Frank Schofield mendatangi reruntuhannya dan mengabarkan pembunuhan itu ke luar negeri. Kerangka para korban baru digali pada 1982. Berhentilah sejenak di tugu yang berdiri di bekas gereja, lalu naiklah ke makam bersama mereka.
