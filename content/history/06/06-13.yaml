- id: 1421-stone-fight-at-the-belfry
  year: 1421
  calendar: gregorian
  lunarDate: { year: 1421, month: 5, day: 5 }
  placeIds: [tour-126516]
  source:
    dataset: annals
    reference: wda_10305005_001
  texts:
    ko:
      title: 종루에서 본 단오 돌싸움
      summary: 단옷날 세종이 아버지 태종과 함께 종루에 올라, 두 편이 돌을 던져 겨루는 석전을 보고 이긴 편에 상을 내렸습니다. 군사 훈련을 겸한 이 거친 놀이가 벌어진 곳은 지금의 보신각 앞 큰길입니다.
    en:
      title: Two kings watch a stone fight
      summary: On the Dano festival, King Sejong and his father Taejong watched from the city belfry as two teams battled with thrown stones, and rewarded the winners. This rough sport, which doubled as military training, filled the avenue where Bosingak stands today.
    ja:
      title: 鐘楼から見た端午の石合戦
      summary: 端午の日、世宗は父の太宗とともに鐘楼から、二組が石を投げて競う石合戦を見物し、勝った側に褒美を与えました。軍事訓練も兼ねたこの荒々しい競技の舞台は、現在の普信閣前の大通りです。
    zh-Hans:
      title: 钟楼上观看端午石战
      summary: 端午节这天，世宗与父亲太宗登上钟楼，观看两队互掷石块的石战，并奖赏获胜一方。这种兼作军事训练的激烈游戏，就在今天普信阁前的大街上进行。
    es:
      title: Dos reyes ven una batalla de piedras
      summary: En la fiesta de Dano, Sejong y su padre Taejong vieron desde el campanario a dos bandos combatir a pedradas y premiaron al vencedor. Este rudo juego, que servía de instrucción militar, ocupó la avenida donde hoy está Bosingak.
    pt:
      title: Dois reis assistem a uma guerra de pedras
      summary: Na festa de Dano, Sejong e seu pai, Taejong, viram do campanário duas equipes lutarem a pedradas e premiaram a vencedora. Esse jogo bruto, que servia de treino militar, tomou a avenida onde hoje fica Bosingak.
    vi:
      title: Hai vị vua xem đấu ném đá
      summary: Vào Tết Đoan Ngọ, vua Sejong cùng cha là Taejong lên lầu chuông xem hai đội ném đá giao đấu và thưởng cho bên thắng. Trò chơi dữ dội kiêm luyện quân này diễn ra trên đại lộ nơi có Bosingak ngày nay.
    th:
      title: สองกษัตริย์ทอดพระเนตรศึกปาหิน
      summary: ในเทศกาลทาโน พระเจ้าเซจงกับพระเจ้าแทจงผู้เป็นพระบิดาทอดพระเนตรสองฝ่ายขว้างหินสู้กันจากหอระฆัง และพระราชทานรางวัลแก่ผู้ชนะ การละเล่นดุเดือดที่ใช้ฝึกทหารด้วยนี้จัดบนถนนหน้าโพชินกักในปัจจุบัน
    id:
      title: Dua raja menonton perang batu
      summary: Pada perayaan Dano, Raja Sejong dan ayahnya, Taejong, menonton dua regu saling melempar batu dari menara lonceng dan menghadiahi pemenangnya. Permainan keras yang sekaligus latihan militer ini berlangsung di jalan raya tempat Bosingak kini berdiri.
