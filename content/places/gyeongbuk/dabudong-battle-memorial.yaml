id: tour-2406077
region: gyeongbuk
lat: 36.046442
lng: 128.518874
address: 경상북도 칠곡군 가산면 호국로 1486
importance: 2
category: history
placeType: museum
era: modern
texts:
  ko:
    name: 다부동전적기념관
    description: '1950년 여름, 국군과 유엔군은 낙동강 방어선까지 밀려나 있었습니다. 대구에서 북쪽으로 20킬로미터 남짓한 이 길목이 뚫리면 대구도 지키기 어려웠습니다. 백선엽이 이끈 국군 제1사단은 미군과 함께 8월 내내 북한군의 공세를 막아 냈고, 주민들은 지게로 탄약과 밥을 고지에 날랐습니다. 양쪽 모두 희생이 컸습니다. 1981년에 세운 기념관은 전차 모양입니다. 마당에서 유학산 능선을 올려다보십시오. 반세기가 지난 뒤에도 전사자의 유해가 발굴된 곳입니다.'
  en:
    name: Dabudong Battle Memorial Hall
    description: By the summer of 1950, South Korean and United Nations forces had been pushed back to the Nakdong River line. This pass, some twenty kilometres north of Daegu, was the key to the city. Through August, Paik Sun-yup's First Division and American units held off North Korean attacks, while villagers carried ammunition and rice uphill on wooden frames. Both sides lost heavily. The memorial, built in 1981, is shaped like a tank. Look up at Mount Yuhak, where soldiers' remains were still being recovered half a century later.
  ja:
    name: 多富洞戦跡記念館
    description: '1950年の夏、韓国軍と国連軍は洛東江の防衛線まで後退していました。大邱の北20キロ余りのこの峠を破られれば、大邱も守れません。白善燁の率いる第1師団は米軍とともに8月を通じて北朝鮮軍の攻勢を食い止め、住民は背負子で弾薬や食事を高地へ運びました。双方に多くの犠牲が出ました。1981年に建てられた記念館は戦車の形をしています。遊鶴山の尾根を見上げてください。半世紀が過ぎた後も戦死者の遺骨が見つかった場所です。'
  zh-Hans:
    name: 多富洞战迹纪念馆
    description: '1950年夏，韩国军队和联合国军已退守洛东江防线。这处山口位于大邱以北二十多公里，一旦失守，大邱便难以保全。整个8月，白善烨指挥的第一师与美军一起挡住了朝鲜人民军的攻势，村民则用背架把弹药和饭食送上高地。双方都伤亡惨重。纪念馆建于1981年，外形是一辆坦克。请抬头看看游鹤山的山脊，半个世纪之后，那里仍不断发掘出阵亡者的遗骸。'
  es:
    name: Memorial de la Batalla de Dabudong
    description: En el verano de 1950, las fuerzas surcoreanas y de las Naciones Unidas habían retrocedido hasta el río Nakdong. Este paso, unos veinte kilómetros al norte de Daegu, era la llave de la ciudad. Durante agosto, la Primera División de Paik Sun-yup y tropas estadounidenses contuvieron los ataques norcoreanos, mientras los aldeanos subían munición y arroz a la espalda. Ambos bandos sufrieron muchas bajas. El memorial, de 1981, tiene forma de tanque. Mire hacia el monte Yuhak, donde medio siglo después aún se recuperaban restos de soldados.
  pt:
    name: Memorial da Batalha de Dabudong
    description: No verão de 1950, as forças sul-coreanas e das Nações Unidas tinham recuado até o rio Nakdong. Esta passagem, uns vinte quilômetros ao norte de Daegu, era a chave da cidade. Ao longo de agosto, a Primeira Divisão de Paik Sun-yup e tropas americanas contiveram os ataques norte-coreanos, enquanto aldeões subiam com munição e arroz nas costas. Os dois lados tiveram grandes perdas. O memorial, de 1981, tem forma de tanque. Olhe para o monte Yuhak, onde meio século depois ainda se recuperavam restos de soldados.
  vi:
    name: Nhà tưởng niệm Trận Dabudong
    description: Mùa hè năm 1950, quân Hàn Quốc và Liên Hợp Quốc đã bị đẩy lùi về phòng tuyến sông Nakdong. Con đèo cách Daegu hơn hai mươi cây số về phía bắc này là cửa ngõ thành phố. Suốt tháng 8, Sư đoàn 1 của Paik Sun-yup cùng quân Mỹ chặn các đợt tấn công của Triều Tiên, còn dân làng gùi đạn và cơm lên cao điểm. Cả hai bên đều tổn thất nặng. Nhà tưởng niệm xây năm 1981 có hình xe tăng. Hãy nhìn lên núi Yuhak, nơi nửa thế kỷ sau vẫn còn tìm thấy hài cốt binh sĩ.
  th:
    name: หออนุสรณ์ยุทธการทาบูดง
    description: ฤดูร้อน ค.ศ. 1950 กองทัพเกาหลีใต้และสหประชาชาติถอยร่นมาถึงแนวแม่น้ำนักดง ช่องเขาซึ่งอยู่เหนือแทกูราวยี่สิบกิโลเมตรนี้คือกุญแจสู่ตัวเมือง ตลอดเดือนสิงหาคม กองพลที่หนึ่งของแพ็กซอนย็อบกับทหารอเมริกันต้านการบุกของเกาหลีเหนือไว้ได้ โดยมีชาวบ้านแบกกระสุนและข้าวขึ้นเขา ทั้งสองฝ่ายสูญเสียอย่างหนัก อาคารอนุสรณ์สร้างใน ค.ศ. 1981 เป็นรูปรถถัง ลองเงยดูเขายูฮัก ซึ่งยังขุดพบอัฐิทหารแม้ผ่านไปครึ่งศตวรรษ
  id:
    name: Balai Peringatan Pertempuran Dabudong
    description: Pada musim panas 1950, pasukan Korea Selatan dan PBB terdesak hingga garis Sungai Nakdong. Celah sekitar dua puluh kilometer di utara Daegu ini adalah kunci menuju kota. Sepanjang Agustus, Divisi Pertama pimpinan Paik Sun-yup dan pasukan Amerika menahan serangan Korea Utara, sementara penduduk memanggul amunisi dan nasi ke bukit. Kedua pihak kehilangan banyak jiwa. Gedung peringatan dari 1981 ini berbentuk tank. Pandanglah Gunung Yuhak, tempat kerangka prajurit masih ditemukan setengah abad kemudian.
