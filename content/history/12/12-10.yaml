- id: 2000-kim-dae-jung-nobel-prize
  year: 2000
  calendar: gregorian
  placeIds: [tour-1994953]
  source:
    dataset: tourapi
    reference: '1994953'
  texts:
    ko:
      title: 김대중, 노벨평화상을 받다
      summary: 김대중 대통령이 민주주의와 인권, 남북 화해에 이바지한 공로로 오슬로에서 한국인 최초의 노벨상을 받았습니다. 그가 자란 목포에 이 수상을 기리는 기념관이 있습니다.
    en:
      title: Kim Dae-jung receives the Nobel Peace Prize
      summary: In Oslo, President Kim Dae-jung became the first Korean Nobel laureate, honoured for his work for democracy, human rights and reconciliation with the North. A memorial in Mokpo, where he grew up, is dedicated to the award.
    ja:
      title: 金大中がノーベル平和賞を受賞
      summary: 金大中大統領が民主主義と人権、南北和解への貢献により、オスロで韓国人初のノーベル賞を受けました。育った木浦に、受賞を記念する施設があります。
    zh-Hans:
      title: 金大中获颁诺贝尔和平奖
      summary: 金大中总统因对民主、人权和南北和解的贡献，在奥斯陆成为韩国首位诺贝尔奖得主。他成长的木浦建有纪念此事的纪念馆。
    es:
      title: Kim Dae-jung recibe el Nobel de la Paz
      summary: El presidente Kim Dae-jung fue en Oslo el primer Nobel coreano, por su labor por la democracia, los derechos humanos y la reconciliación con el Norte. Mokpo, donde creció, dedica un memorial al premio.
    pt:
      title: Kim Dae-jung recebe o Nobel da Paz
      summary: O presidente Kim Dae-jung tornou-se em Oslo o primeiro Nobel coreano, por seu trabalho pela democracia, pelos direitos humanos e pela reconciliação com o Norte. Mokpo, onde cresceu, dedica um memorial ao prêmio.
    vi:
      title: Kim Dae-jung nhận giải Nobel Hòa bình
      summary: Tại Oslo, Tổng thống Kim Dae-jung là người Hàn đầu tiên nhận giải Nobel nhờ đóng góp cho dân chủ, nhân quyền và hòa giải với miền Bắc. Mokpo, nơi ông lớn lên, có nhà lưu niệm giải thưởng này.
    th:
      title: คิมแดจุงรับรางวัลโนเบลสันติภาพ
      summary: ประธานาธิบดีคิมแดจุงเป็นชาวเกาหลีคนแรกที่รับรางวัลโนเบล ณ ออสโล จากผลงานด้านประชาธิปไตย สิทธิมนุษยชน และการปรองดองกับเกาหลีเหนือ เมืองมกโพที่เขาเติบโตมีหอรำลึกรางวัลนี้
    id:
      title: Kim Dae-jung menerima Nobel Perdamaian
      summary: Di Oslo, Presiden Kim Dae-jung menjadi peraih Nobel pertama Korea berkat jasanya bagi demokrasi, hak asasi, dan rekonsiliasi dengan Korea Utara. Mokpo, tempatnya dibesarkan, memiliki gedung peringatan penghargaan itu.
