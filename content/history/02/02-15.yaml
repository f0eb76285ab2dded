- id: 1894-gobu-uprising
  year: 1894
  calendar: gregorian
  lunarDate: { year: 1894, month: 1, day: 10 }
  placeIds: [tour-126380]
  source:
    dataset: kowiki-article
    reference: 동학 농민 혁명
  texts:
    ko:
      title: 고부 농민 봉기
      summary: 전봉준이 이끄는 농민들이 군수의 수탈에 맞서 고부 관아를 점령하면서 동학 농민 혁명이 시작되었습니다. 석 달 뒤 이들이 관군을 꺾은 인근 황토현에 그 봉기를 기리는 기념관이 있습니다.
    en:
      title: The Gobu uprising
      summary: Farmers led by Jeon Bong-jun seized the county office at Gobu in protest at its magistrate's extortion, starting the Donghak Peasant Revolution. Their rising is commemorated at nearby Hwangtohyeon, where they defeated government troops three months later.
    ja:
      title: 古阜の農民蜂起
      summary: 全琫準の率いる農民が郡守の収奪に抗して古阜の役所を占拠し、東学農民革命が始まりました。3か月後に農民軍が官軍を破った近くの黄土峴に、この蜂起を伝える記念館があります。
    zh-Hans:
      title: 古阜农民起义
      summary: 全琫准率领农民反抗郡守的盘剥，占领古阜官衙，东学农民革命由此爆发。三个月后他们在附近的黄土岘击败官军，那里如今建有纪念馆。
    es:
      title: El levantamiento de Gobu
      summary: Campesinos dirigidos por Jeon Bong-jun tomaron la sede del condado de Gobu, hartos de las extorsiones del magistrado, e iniciaron la Revolución Campesina Donghak. Se les recuerda en la cercana Hwangtohyeon, donde vencieron a las tropas del Gobierno tres meses después.
    pt:
      title: O levante de Gobu
      summary: Camponeses liderados por Jeon Bong-jun tomaram a sede do condado de Gobu, revoltados com as extorsões do magistrado, e iniciaram a Revolução Camponesa Donghak. O levante é lembrado na vizinha Hwangtohyeon, onde venceram as tropas do governo três meses depois.
    vi:
      title: Khởi nghĩa Gobu
      summary: Nông dân do Jeon Bong-jun lãnh đạo chiếm huyện đường Gobu để chống viên quan bóc lột, mở đầu Cách mạng Nông dân Donghak. Cuộc nổi dậy được tưởng niệm ở Hwangtohyeon gần đó, nơi họ đánh bại quan quân ba tháng sau.
    th:
      title: การลุกฮือที่โคบู
      summary: ชาวนาที่นำโดยชอนบงจุนยึดที่ว่าการเมืองโคบูเพื่อต่อต้านการรีดไถของเจ้าเมือง เป็นจุดเริ่มการปฏิวัติชาวนาทงฮัก อนุสรณ์ของเหตุการณ์อยู่ที่ฮวังโทฮยอนใกล้กัน ซึ่งพวกเขาเอาชนะทหารหลวงในสามเดือนต่อมา
    id:
      title: Pemberontakan Gobu
      summary: Petani pimpinan Jeon Bong-jun merebut kantor wilayah Gobu untuk melawan pemerasan bupatinya, mengawali Revolusi Petani Donghak. Perlawanan itu diperingati di Hwangtohyeon, tak jauh dari sana, tempat mereka mengalahkan pasukan pemerintah tiga bulan kemudian.
- id: 577-wangheungsa-founded
  year: 577
  calendar: lunar
  placeIds: [khs-1333404270000]
  source:
    dataset: khs
    reference: '1333404270000'
  texts:
    ko:
      title: 죽은 왕자를 위한 탑
      summary: 백제 창왕, 곧 위덕왕이 먼저 떠난 왕자를 위해 부여 왕흥사에 탑을 세우고 사리를 묻었습니다. 2007년 절터에서 나온 사리기에는 이 날짜와 함께 사리 두 알이 저절로 셋이 되었다는 이야기가 새겨져 있습니다.
    en:
      title: A pagoda for a lost prince
      summary: King Wideok of Baekje buried relics and raised a pagoda at Wangheungsa Temple in memory of a son who had died. The reliquary, found on the site in 2007, bears this date and says that two relics miraculously became three.
    ja:
      title: 亡き王子のための塔
      summary: 百済の威徳王が、先立った王子のために王興寺に塔を建て、舎利を埋めました。2007年に寺跡から出土した舎利容器には、この日付と、2粒の舎利が不思議にも3粒になったという話が刻まれています。
    zh-Hans:
      title: 为亡故王子建塔
      summary: 百济威德王为早逝的王子在王兴寺建塔并埋藏舍利。2007年寺址出土的舍利容器上刻有这一日期，还记载两粒舍利神奇地变成了三粒。
    es:
      title: Una pagoda por un príncipe perdido
      summary: El rey Wideok de Baekje enterró reliquias y alzó una pagoda en el Templo Wangheungsa en memoria de un hijo fallecido. El relicario, hallado allí en 2007, lleva esta fecha y cuenta que dos reliquias se volvieron milagrosamente tres.
    pt:
      title: Um pagode por um príncipe perdido
      summary: O rei Wideok de Baekje enterrou relíquias e ergueu um pagode no Templo Wangheungsa em memória de um filho morto. O relicário, achado no local em 2007, traz esta data e conta que duas relíquias milagrosamente viraram três.
    vi:
      title: Ngôi tháp cho hoàng tử đã mất
      summary: Vua Wideok của Baekje chôn xá lợi và dựng tháp ở Chùa Wangheungsa để tưởng nhớ người con đã mất. Hộp xá lợi tìm thấy tại đây năm 2007 khắc ngày này và kể rằng hai viên xá lợi đã hóa thành ba một cách nhiệm màu.
    th:
      title: เจดีย์แด่พระโอรสผู้ล่วงลับ
      summary: พระเจ้าวีด็อกแห่งแพ็กเจฝังพระธาตุและสร้างเจดีย์ที่วัดวังฮึงซาเพื่ออุทิศแด่พระโอรสที่สิ้นพระชนม์ ผอบที่พบ ณ ที่นั้นใน ค.ศ. 2007 จารึกวันนี้ไว้ และเล่าว่าพระธาตุสององค์กลายเป็นสามอย่างอัศจรรย์
    id:
      title: Pagoda bagi pangeran yang wafat
      summary: Raja Wideok dari Baekje menanam relik dan mendirikan pagoda di Kuil Wangheungsa untuk mengenang putranya yang wafat. Wadah relik yang ditemukan di sana pada 2007 memuat tanggal ini dan menyebut dua relik secara ajaib menjadi tiga.
