# Korean forms of characters, which OpenCC does not know, and their standard Traditional forms.
hanjaVariants:
  靑: 青
  淸: 清
  敎: 教
  鄕: 鄉
  眞: 真
  鎭: 鎮
  硏: 研
  旣: 既
  槪: 概
  卽: 即
  尙: 尚
  愼: 慎
  屛: 屏
  甁: 瓶
  倂: 併
  竝: 並
  奬: 獎
  飮: 飲
  絶: 絕
  戱: 戲
  緖: 緒
  顚: 顛
  塡: 填
  郞: 郎
  稧: 契
  窰: 窯
  菴: 庵
  畵: 畫
  毘: 毗

# Applied after Simplified Chinese is converted to Traditional, longest match first. OpenCC reads some
# Korean names as ordinary words. An entry that maps to itself shields a word from a shorter entry.
traditionalCorrections:
  樸: 朴
  樸素: 樸素
  樸實: 樸實
  樸拙: 樸拙
  質樸: 質樸
  古樸: 古樸
  簡樸: 簡樸
  淳樸: 淳樸
  純樸: 純樸
  儉樸: 儉樸
  素樸: 素樸
  拙樸: 拙樸
  穀城: 谷城
  鍾: 鐘
  鍾情: 鍾情
  鍾愛: 鍾愛
  髮現: 發現
  髮掘: 發掘
  髮展: 發展
  髮生: 發生
  髮表: 發表
  髮動: 發動
  髮出: 發出
  髮起: 發起
  鬆林: 松林
  鬆樹: 松樹
  液麵: 液面
  別隻: 別只
  衝刷: 沖刷
  富近裡: 富近里
  大薪裡: 大薪里
  羅裡盆: 羅里盆
  終達裡: 終達里
  盤索裡: 盤索里
  烏爾裡希: 烏爾里希
  ·範: ·范
  幹鳳寺: 乾鳳寺
  鹹安: 咸安
  鹹平: 咸平
  鹹鏡: 咸鏡
  鹹興: 咸興
  鹹德: 咸德
  國曆史: 國歷史
  閒山: 閑山
  樸鍾哲: 朴鍾哲
  巖刻: 岩刻
  青山裡: 青山里
  加時裡: 加時里
  孝山裡: 孝山里
  水逾裡: 水逾里
  細花裡: 細花里
  “: 「
  ”: 」

# Applied after Hanja is converted to Japanese forms, which names do not always use.
japaneseCorrections:
  竜: 龍
  巌: 岩
  ·: ・
