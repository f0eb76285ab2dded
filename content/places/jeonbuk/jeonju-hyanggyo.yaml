id: tour-147684
region: jeonbuk
lat: 35.812945
lng: 127.156536
address: 전북특별자치도 전주시 완산구 향교길 139
importance: 2
category: history
placeType: confucian-school
designation: historic-site
era: joseon
closedWeekdays: [monday]
texts:
  ko:
    name: 전주향교
    description: 향교는 나라가 고을마다 세운 학교이자 공자를 모시는 사당이었습니다. 전주향교는 본래 경기전 곁에 있었으나 글 읽는 소리가 태조의 영전에 시끄럽다 하여 옮겨졌다고 하며, 임진왜란 뒤 지금의 자리에 들어섰습니다. 앞쪽의 대성전에는 성현의 위패를 모셨고, 뒤쪽의 소박한 명륜당에서는 유생들이 공부했습니다. 지금도 봄가을에 제사를 올립니다. 공자가 그 아래에서 가르쳤다는 이야기에 따라 심은 은행나무들이 11월이면 마당을 노랗게 덮습니다.
  en:
    name: Jeonju Hyanggyo Confucian School
    description: A hyanggyo was both a state school and a shrine to Confucius. This one first stood beside Gyeonggijeon, but the students' recitations were reportedly too noisy for the royal portrait, and it eventually settled here after the Japanese invasions of the 1590s. The front hall holds tablets of the sages, still honoured each spring and autumn; lessons took place in the plainer hall behind. Old ginkgoes recall the tree under which Confucius is said to have taught. In November, they carpet the courtyards in yellow.
  ja:
    name: 全州郷校
    description: 郷校は、国が各地に置いた学校であり、孔子をまつる廟でもありました。もとは慶基殿のそばにありましたが、書を読む声が王の肖像に騒がしいとして移されたといわれ、文禄・慶長の役のあと今の場所に落ち着きました。手前の大成殿には聖賢の位牌が安置され、今も春と秋に祭礼が行われます。授業は奥の簡素な明倫堂で行われました。孔子が木の下で教えたという故事にちなむイチョウの古木が、11月には庭を黄色く埋め尽くします。
  zh-Hans:
    name: 全州乡校
    description: 乡校既是官办学校，也是祭祀孔子的文庙。全州乡校原在庆基殿旁，据说因读书声会惊扰太祖御像而迁走，16世纪末日本入侵之后才落脚于此。前面的大成殿供奉着圣贤的牌位，至今每年春秋仍举行祭礼；后面较为朴素的明伦堂则是儒生上课的地方。院中的古银杏取意于孔子杏坛讲学的典故，每到十一月，落叶便把庭院铺成一片金黄。
  es:
    name: Escuela Confuciana Jeonju Hyanggyo
    description: Un hyanggyo era a la vez escuela estatal y santuario de Confucio. Este estuvo primero junto a Gyeonggijeon, pero dicen que los alumnos recitaban demasiado alto para el retrato real, y acabó instalándose aquí tras las invasiones japonesas de la década de 1590. El salón delantero guarda las tablillas de los sabios, honrados aún cada primavera y otoño; las clases se daban en el de atrás, más sobrio. Los viejos ginkgos evocan el árbol bajo el que habría enseñado Confucio. En noviembre alfombran los patios de amarillo.
  pt:
    name: Escola Confuciana Jeonju Hyanggyo
    description: Um hyanggyo era ao mesmo tempo escola estatal e santuário de Confúcio. Este ficava ao lado de Gyeonggijeon, mas dizem que os alunos recitavam alto demais para o retrato real, e ele acabou se fixando aqui após as invasões japonesas da década de 1590. O salão da frente guarda as tabuletas dos sábios, ainda homenageados na primavera e no outono; as aulas ocorriam no de trás, mais simples. Velhos ginkgos lembram a árvore sob a qual Confúcio teria ensinado. Em novembro, eles forram os pátios de amarelo.
  vi:
    name: Trường Nho học Jeonju Hyanggyo
    description: Hyanggyo vừa là trường công vừa là miếu thờ Khổng Tử. Ngôi trường này ban đầu ở cạnh Gyeonggijeon, nhưng tương truyền tiếng đọc sách quá ồn với nơi thờ chân dung vua nên phải dời đi, rồi yên vị tại đây sau cuộc xâm lược của Nhật thập niên 1590. Điện phía trước thờ bài vị thánh hiền, nay vẫn tế lễ mỗi xuân thu; việc học diễn ra ở giảng đường giản dị phía sau. Những cây bạch quả cổ gợi tích Khổng Tử dạy học dưới tán cây. Tháng mười một, lá trải vàng khắp sân.
  th:
    name: โรงเรียนขงจื๊อชอนจูฮยังกโย
    description: ฮยังกโยเป็นทั้งโรงเรียนของรัฐและศาลขงจื๊อ เดิมแห่งนี้อยู่ข้างคยองกีจอน แต่เล่ากันว่าเสียงท่องตำราดังรบกวนที่ประดิษฐานภาพกษัตริย์จึงต้องย้าย และมาตั้งที่นี่หลังการรุกรานของญี่ปุ่นในทศวรรษ 1590 หอด้านหน้าเก็บป้ายวิญญาณของเหล่าปราชญ์ซึ่งยังมีพิธีเซ่นไหว้ทุกฤดูใบไม้ผลิและใบไม้ร่วง ส่วนหอเรียบง่ายด้านหลังใช้เรียนหนังสือ ต้นแปะก๊วยเก่าแก่ชวนให้นึกถึงต้นไม้ที่เชื่อว่าขงจื๊อเคยนั่งสอน พอถึงเดือนพฤศจิกายนใบจะร่วงปูลานเป็นสีเหลือง
  id:
    name: Sekolah Konfusianisme Jeonju Hyanggyo
    description: Hyanggyo adalah sekolah negeri sekaligus kuil Konfusius. Semula sekolah ini berada di sebelah Gyeonggijeon, tetapi konon hafalan para murid terlalu bising bagi potret raja, hingga akhirnya menetap di sini setelah invasi Jepang tahun 1590-an. Aula depan menyimpan papan arwah para bijak, yang masih dihormati setiap musim semi dan gugur; pelajaran berlangsung di aula belakang yang lebih sederhana. Ginkgo tua mengingatkan pada pohon tempat Konfusius konon mengajar. Pada November, daunnya menghampari halaman dengan warna kuning.
